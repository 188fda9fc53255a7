import { handleLaunchAlert } from '@/services/alerts/events';
import { completeReminders, deleteReminders } from '@/services/reminders/commands';
import { undoChanges } from '@/services/reminders/undo';

import { buildReminder, buildReminders, DAILY, parseTime } from '../support/records';
import { injectWriteFailure } from '../support/services';
import { IS_ANDROID } from './phone';
import { setUpScenario } from './scenario-support';

const scenario = setUpScenario();
const { advanceTo, createReminder, expectAlertTimes, importReminders, pressAction, readReminders } =
  scenario;

const listTriggerTimes = () =>
  [...scenario.phone.system.triggers.values()].map(({ trigger }) => trigger.timestamp);

test('a snooze survives a reboot and leaves dueAt unchanged', async () => {
  await createReminder('A', '10:00');
  await advanceTo('10:15');
  await pressAction('snooze');
  await advanceTo('10:17');
  await scenario.phone.reboot();
  await advanceTo('12:00');

  expectAlertTimes('10:00', '10:25');
  expect(await readReminders()).toMatchObject([{ dueAt: parseTime('10:00') }]);
});

test('opening the app after a force-stop restores a future alert', async () => {
  await createReminder('A', '11:00');
  await advanceTo('10:20');
  scenario.phone.forceStop();
  await advanceTo('10:30');
  await scenario.phone.openApp();
  await advanceTo('12:00');

  expectAlertTimes('11:00');
});

test.each([
  ['passes between delete and Undo alerts once', '10:15:58', '10:16:02'],
  ['has alerted before delete and Undo does not alert again', '10:16:01', '10:16'],
])('a fire time that %s', async (_, deleteTime, expectedTime) => {
  await importReminders(buildReminder('A', '10:16'));
  await advanceTo(deleteTime);
  const { groups } = await scenario.phone.runService(deleteReminders, ['A']);
  await advanceTo('10:16:02');
  await scenario.phone.runService(undoChanges, groups);
  await advanceTo('12:00');

  expectAlertTimes(expectedTime);
});

test.each([
  ['completed', completeReminders],
  ['deleted', deleteReminders],
])('a %s reminder does not alert', async (_, command) => {
  await importReminders(buildReminder('A', '11:00'));
  await advanceTo('10:15');
  await scenario.phone.runService(command, ['A']);
  await advanceTo('12:00');

  expectAlertTimes();
});

test('completing in the app removes the notification', async () => {
  await importReminders(buildReminder('A', '10:00'));
  await advanceTo('10:15');
  expect(scenario.phone.system.displayed.size).toBe(1);
  await scenario.phone.runService(completeReminders, ['A']);

  expect(scenario.phone.system.displayed.size).toBe(0);
});

test.each([
  ['10:15:59.900', 15],
  ['10:15:59.900', 30],
  ['10:15:59.900', 700],
  ['10:15:43', 4000],
  ['10:15:41', 4000],
  ['10:15:45', 4000],
])(
  'a save at %s for 10:16 alerts once when each native call takes %i ms',
  async (saveTime, latencyMs) => {
    await advanceTo(saveTime);
    scenario.phone.nativeLatencyMs = latencyMs;
    await createReminder('A', '10:16');
    await advanceTo('10:17');

    expect(scenario.phone.system.deliveries).toHaveLength(1);
  },
);

test('text is shown as typed', async () => {
  const texts = [
    { title: 'a<b & <i>c</i>', body: 'line one\n  line  two &amp; <br>' },
    { title: 'No notes', body: '' },
  ];
  for (const { title, body } of texts) await createReminder(title, '10:20', { notes: body });
  await advanceTo('10:20');

  expect(scenario.phone.system.deliveries).toMatchObject(texts);
});

test.each(['cold', 'warm'])(
  'tapping B among A, B and C from a %s start opens B once',
  async (start) => {
    const { phone } = scenario;
    await importReminders(...['A', 'B', 'C'].map((title) => buildReminder(title, '10:00')));
    await advanceTo('10:15');
    if (start === 'cold') phone.killProcess();
    const listener = jest.fn();
    phone.getServices().openedAlert.subscribe(listener);

    await pressAction('default', phone.system.deliveries[1]);
    await phone.runService(handleLaunchAlert);

    expect(listener.mock.calls).toMatchObject([[{ reminderId: 'B' }]]);
    expect([...phone.system.displayed.values()]).toMatchObject([{ title: 'A' }, { title: 'C' }]);
  },
);

test('an action press is not taken for a tap at the next start', async () => {
  await createReminder('A', '10:00');
  await advanceTo('10:15');
  await pressAction('snooze');
  await scenario.phone.runService(handleLaunchAlert);

  expect(scenario.phone.getServices().openedAlert.getValue()).toBeNull();
});

test('Done delivered twice on a snoozed repeat writes one history record', async () => {
  await createReminder('A', '08:00', { repeat: DAILY });
  await advanceTo('10:05');
  await pressAction('snooze');
  await advanceTo('10:15');
  await Promise.all([pressAction('done'), pressAction('done')]);
  await pressAction('done');

  expect(await readReminders()).toMatchObject([
    { status: 'active', snoozedUntil: null },
    { status: 'completed' },
  ]);
  expect(Math.min(...listTriggerTimes())).toBe(parseTime('01-08 08:00'));
});

test('an ignored repeat alerts every day with no JavaScript run', async () => {
  await createReminder('A', '20:00', { repeat: DAILY });
  scenario.phone.killProcess();
  scenario.phone.dropsDeliveredEvents = true;
  await advanceTo('01-10 10:15');

  expect(scenario.phone.process).toBeNull();
  expectAlertTimes('20:00', '01-08 20:00', '01-09 20:00');
  expect(await readReminders()).toHaveLength(1);
});

test('the overflow notification accompanies the 24th ignored occurrence', async () => {
  await createReminder('A', '20:00', { repeat: DAILY });
  scenario.phone.killProcess();
  scenario.phone.dropsDeliveredEvents = true;
  await advanceTo('02-10 10:15');

  const time = parseTime('01-30 20:00');
  expect(scenario.phone.system.deliveries.slice(23)).toMatchObject([
    { time, title: 'A' },
    { time, title: 'Open Punctual to keep your alerts coming', lockScreenActions: [] },
  ]);
});

test('600 imported reminders are scheduled soonest first, and the rest as capacity frees', async () => {
  const { phone } = scenario;
  const reminders = buildReminders(600);
  const dueTimes = reminders.map(({ dueAt }) => dueAt);
  await importReminders(...reminders);
  expect([...new Set(listTriggerTimes())]).toEqual(dueTimes.slice(0, IS_ANDROID ? 199 : 59));

  for (let dayCount = 0; dayCount < 26; dayCount++) {
    phone.killProcess();
    phone.system.displayed.clear();
    phone.dropsDeliveredEvents = true;
    await phone.advanceTo(phone.clock.now + 86_400_000);
    await phone.openApp();
  }
  expect(phone.system.deliveries.map(({ time }) => time)).toEqual(dueTimes);
});

test('travel changes no instant', async () => {
  scenario.phone.timezone = 'America/Phoenix';
  await createReminder('A', '01-08 05:00', { repeat: DAILY });
  scenario.phone.timezone = 'America/New_York';
  await scenario.phone.openApp();
  await advanceTo('01-09 12:00');

  expectAlertTimes('01-08 05:00', '01-09 05:00');
});

test('a refused schedule keeps the reminder, reports a failure and recovers late', async () => {
  const { phone } = scenario;
  phone.faults = Array(50).fill('reject');
  await createReminder('A', '10:00');
  expect(scenario.getProblem()).toBe('failed');
  expect(await readReminders()).toHaveLength(1);

  await advanceTo('10:15');
  phone.faults = [];
  await phone.openApp();
  expect(scenario.getProblem()).toBeNull();
  expectAlertTimes('10:15');
});

test('a Snooze that cannot be stored says so in a notification', async () => {
  await createReminder('A', '10:00');
  await advanceTo('10:15');
  await injectWriteFailure(scenario.phone.getServices(), 'UPDATE', 'reminders');
  await pressAction('snooze');

  expect([...scenario.phone.system.displayed.values()].at(-1).title).toBe('Couldn’t snooze “A”');
  expect(await readReminders()).toMatchObject([{ snoozedUntil: null }]);
});

test.each([0, 2, 4, 6, 8, 10])(
  'Undo %i ms after a delete that races with the alert gives one alert',
  async (undoDelayMs) => {
    const { phone } = scenario;
    for (let leadMs = 1; leadMs <= 10; leadMs++) {
      const reminder = buildReminder(`Lead ${leadMs}`, parseTime('10:00') + leadMs * 60_000);
      await importReminders(reminder);
      await phone.clock.advanceTo(reminder.dueAt - leadMs);
      const { groups } = await deleteReminders(phone.getServices(), [reminder.id]);
      await phone.clock.advanceTo(phone.clock.now + undoDelayMs);
      await phone.runService(undoChanges, groups);
    }
    await advanceTo('12:00');

    expect(phone.system.deliveries.map(({ title }) => title)).toEqual(
      Array.from({ length: 10 }, (_, index) => `Lead ${index + 1}`),
    );
  },
);
