import { mergeBackup } from '@/services/backup/import';
import {
  completeReminders,
  deleteReminders,
  rescheduleReminders,
} from '@/services/reminders/commands';
import { saveReminder } from '@/services/reminders/save';
import { undoChanges } from '@/services/reminders/undo';

import { buildBackup, buildReminder } from '../support/records';

const MINUTE_MS = 60_000;
const confirmations = ['pastTime'];

function computeDueTime({ clock }, minuteCount) {
  return clock.now - (clock.now % MINUTE_MS) + minuteCount * MINUTE_MS;
}

/** Each applies the change to the oracle and starts the app's command. */
const CHANGES = {
  rename({ oracle, clock }, services, id) {
    const fields = { title: `Renamed at ${clock.now}` };
    oracle.setFields(id, fields);
    return saveReminder(services, { id, fields });
  },
  editTime({ oracle, phone }, services, id, dueAt) {
    oracle.setSchedule(id, dueAt, phone.timezone, oracle.reminders.get(id).series?.repeat);
    return saveReminder(services, { id, fields: { dueAt }, confirmations });
  },
  reschedule({ oracle }, services, id, dueAt) {
    oracle.setFields(id, { dueAt, snoozedUntil: null });
    return rescheduleReminders(services, [id], dueAt);
  },
  complete({ oracle }, services, id) {
    oracle.completeReminder(id);
    return completeReminders(services, [id]);
  },
  delete({ oracle }, services, id) {
    oracle.setFields(id, { status: 'deleted' });
    return deleteReminders(services, [id]);
  },
};

/** None waits for its reconciliation, so the next command can overlap with it. */
export const USER_COMMANDS = {
  async createReminder(session, { minuteCount, repeat }) {
    await session.ensureForeground();
    const { oracle, phone } = session;
    const fields = { title: 'Created', dueAt: computeDueTime(session, minuteCount), repeat };
    const { groups } = await saveReminder(phone.getServices(), { fields, confirmations });
    const { id } = groups[0][0];
    oracle.setSchedule(id, fields.dueAt, phone.timezone, repeat);
    oracle.setFields(id, { title: fields.title });
  },

  async changeReminder(session, { change, index, minuteCount, undoDelayMs }) {
    await session.ensureForeground();
    const { oracle, phone, clock } = session;
    const id = session.pickActiveId(index);
    if (!id) return;
    const [previousState, changeTime, { process }] = [oracle.reminders.get(id), clock.now, phone];
    const commit = CHANGES[change](
      session,
      process.services,
      id,
      computeDueTime(session, minuteCount),
    );
    if (undoDelayMs === null) return;

    await clock.advanceTo(changeTime + undoDelayMs);
    // The Undo toast does not outlive the process.
    if (phone.process !== process) return;
    oracle.undoChange(id, previousState, changeTime);
    await undoChanges(process.services, (await commit).groups);
  },

  async importReminders(session, { count, minuteCount, stepMinuteCount, repeat }) {
    await session.ensureForeground();
    const { oracle, phone } = session;
    const reminders = Array.from({ length: count }, (_, index) =>
      buildReminder(
        `Imported ${oracle.reminders.size + index}`,
        computeDueTime(session, minuteCount + index * stepMinuteCount),
        {
          timezone: phone.timezone,
          repeatRule: index < 3 ? repeat : null,
        },
      ),
    );
    for (const { id, title, dueAt, timezone, repeatRule } of reminders) {
      oracle.setSchedule(id, dueAt, timezone, repeatRule);
      oracle.setFields(id, { title });
    }
    await mergeBackup(phone.getServices(), buildBackup({ reminders }));
  },

  /** An `age` above 0 selects an older notification, whose event is often stale. */
  pressAction({ oracle, phone, clock }, { action, age, eventCount }) {
    const deliveries = phone.system.deliveries.filter(
      ({ lockScreenActions }) => lockScreenActions.length > 0,
    );
    const { notification } = deliveries.at(-1 - (age % deliveries.length)) ?? {};
    for (let count = 0; notification && count < eventCount; count++) {
      const [, id, fireTime] = notification.id.split(':');
      if (oracle.acceptsAction(id, Number(fireTime))) {
        if (action === 'done') oracle.completeReminder(id);
        else oracle.setFields(id, { snoozedUntil: clock.now + 10 * MINUTE_MS });
      }
      phone.pressNotification(notification, action);
    }
  },

  clearNotifications: ({ phone }) => phone.system.displayed.clear(),
  openApp: (session) => session.ensureForeground(),
};
