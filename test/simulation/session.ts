import { Oracle } from './oracle';
import { IS_ANDROID, Phone } from './phone';

const TRIGGER_LIMIT = IS_ANDROID ? 200 : 60;
const OCCURRENCE_LIMIT = 24;
/** Covers the follow-up run for triggers that were within five seconds of firing. */
const FOLLOW_UP_MS = 11_000;

/** One phone and its oracle, with a log of the conditions under which an alert is excepted. */
export class Session {
  /** `{ cause, start, end }` for each period in which the system could not alert on time. */
  outages = [];
  /** `{ start, end, triggerIds }` from each interrupted reconciliation to the next complete one. */
  interruptions = [];
  /** `{ time, overflowTime }` for each complete reconciliation. */
  reconciliations = [];

  static async create(startTime) {
    return new Session(await Phone.create(startTime));
  }

  constructor(phone) {
    this.phone = phone;
    this.clock = phone.clock;
    this.oracle = new Oracle(phone.clock);
    phone.onInterrupted = () => {
      this.interruptions.push({
        start: this.clock.now,
        end: Infinity,
        triggerIds: new Set(phone.system.triggers.keys()),
      });
    };
    phone.onReconciled = ({ hasFailure }) => {
      if (hasFailure) return;
      for (const interruption of this.interruptions)
        interruption.end = Math.min(interruption.end, this.clock.now);
      this.reconciliations.push({ time: this.clock.now, overflowTime: this.findOverflowTime() });
    };
  }

  /** Infinity unless an overflow notification is pending and a limit is really exhausted. */
  findOverflowTime() {
    const ids = [...this.phone.system.triggers.keys()].map((id) => id.split(':'));
    const triggerCounts = {};
    for (const [, reminderId] of ids)
      triggerCounts[reminderId] = (triggerCounts[reminderId] ?? 0) + 1;
    const recentCount = this.phone.system.deliveries.filter(
      ({ time }) => time > this.clock.now - 3000,
    ).length;
    const isExhausted =
      ids.length + recentCount >= TRIGGER_LIMIT ||
      Math.max(...Object.values(triggerCounts)) + recentCount >= OCCURRENCE_LIMIT;
    const overflow = ids.findLast(([kind]) => kind === 'overflow');
    return isExhausted && overflow ? Number(overflow[1]) : Infinity;
  }

  startOutage(cause) {
    this.outages.push({ cause, start: this.clock.now, end: Infinity });
  }

  listOpenOutages(...causes) {
    return this.outages.filter(({ cause, end }) => end === Infinity && causes.includes(cause));
  }

  endOutages(...causes) {
    for (const outage of this.listOpenOutages(...causes)) outage.end = this.clock.now;
  }

  endAlarmOutages() {
    this.endOutages('force-stop', 'exact alarms revoked');
  }

  /** Opens the app, again if an injected fault kills it. */
  async ensureForeground() {
    while (!this.phone.isForeground) {
      await this.phone.openApp();
      if (
        this.listOpenOutages('force-stop', 'exact alarms revoked', 'notifications off').length > 0
      ) {
        await this.phone.advanceTo(this.clock.now + FOLLOW_UP_MS);
      }
    }
    this.endAlarmOutages();
  }

  pickActiveId(index) {
    const ids = [...this.oracle.reminders].flatMap(([id, { status }]) =>
      status === 'active' ? id : [],
    );
    return ids[index % ids.length];
  }
}
