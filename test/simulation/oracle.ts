import { createOccurrenceFinder, toPlainDate } from '../support/occurrence-oracle';

function listFireTimes({ status, dueAt, snoozedUntil, series }, start, end) {
  if (status !== 'active') return [];
  const times = new Set([dueAt, snoozedUntil]);
  let occurrence = Math.max(start, dueAt);
  while (series && occurrence < end) times.add((occurrence = series.findNext(occurrence)));
  return [...times].filter((time) => time > start && time <= end);
}

/** What the user is entitled to: the state of each reminder, and each alert that came due. */
export class Oracle {
  reminders = new Map();
  /** By `id:fireTime`. `owedFrom` is later than `fireTime` when an undo reinstated the alert. */
  expectations = new Map();
  /** For each reminder id, its successive states with their start times. */
  timelines = new Map();

  constructor(clock) {
    this.clock = clock;
    this.evaluatedUntil = clock.now;
  }

  collectDueAlerts() {
    const { now } = this.clock;
    if (now === this.evaluatedUntil) return;
    for (const [id, reminder] of this.reminders) {
      for (const fireTime of listFireTimes(reminder, this.evaluatedUntil, now)) {
        this.expectations.set(`${id}:${fireTime}`, { id, fireTime, owedFrom: fireTime });
      }
    }
    this.evaluatedUntil = now;
  }

  setFields(id, fields) {
    this.collectDueAlerts();
    const reminder = {
      status: 'active',
      snoozedUntil: null,
      historyCount: 0,
      ...this.reminders.get(id),
      ...fields,
    };
    this.reminders.set(id, reminder);
    this.timelines.set(id, [
      ...(this.timelines.get(id) ?? []),
      { start: this.clock.now, reminder },
    ]);
  }

  /** Whether `fireTime` belongs to the reminder in each state that it had from `start` to `end`. */
  listValidity(id, fireTime, start, end) {
    return this.timelines
      .get(id)
      .filter((state, index, states) => state.start <= end && !(states[index + 1]?.start <= start))
      .map(({ reminder }) => listFireTimes(reminder, fireTime - 1, fireTime).length > 0);
  }

  findNextFireTime() {
    const { now } = this.clock;
    const horizon = now + 2 * 86_400_000;
    return Math.min(
      horizon,
      ...[...this.reminders.values()].flatMap((reminder) => listFireTimes(reminder, now, horizon)),
    );
  }

  setSchedule(id, dueAt, timezone, repeat) {
    const previous = this.reminders.get(id);
    if (previous?.dueAt === dueAt) return;
    let series = null;
    if (repeat) {
      const date = toPlainDate(dueAt, timezone);
      const isSameDate =
        previous?.series && date.equals(toPlainDate(previous.dueAt, previous.series.timezone));
      const anchorDay = isSameDate ? previous.series.anchorDay : date.day;
      series = {
        repeat,
        timezone,
        anchorDay,
        findNext: createOccurrenceFinder({ ...repeat, start: dueAt, timezone, anchorDay }),
      };
    }
    this.setFields(id, { dueAt, series, snoozedUntil: null });
  }

  acceptsAction(id, fireTime) {
    const { status, dueAt } = this.reminders.get(id);
    return status === 'active' && fireTime >= dueAt;
  }

  completeReminder(id) {
    const { dueAt, series, historyCount } = this.reminders.get(id);
    const fields = series
      ? { dueAt: series.findNext(Math.max(dueAt, this.clock.now)), historyCount: historyCount + 1 }
      : { status: 'completed' };
    this.setFields(id, { ...fields, snoozedUntil: null });
  }

  /** Restores the state from before a change at `changeTime`, with the alerts that it withdrew. */
  undoChange(id, previousState, changeTime) {
    const { now } = this.clock;
    this.setFields(id, previousState);
    for (const fireTime of listFireTimes(previousState, now - 86_400_000, now)) {
      const key = `${id}:${fireTime}`;
      const original = this.expectations.get(key);
      if (fireTime > changeTime || original)
        this.expectations.set(key, { id, fireTime, owedFrom: now, original });
    }
  }
}
