import { IS_ANDROID } from './phone';

/** An alert is on time within this tolerance, which is also how long a change may take to apply. */
const TOLERANCE_MS = 3500;
const MISSED_ALERT_WINDOW_MS = 86_400_000;

/** The latest acceptable delivery time, given the outages that overlap the alert. */
function computeDeadline({ outages, phone }, { fireTime, owedFrom }) {
  let deadline = owedFrom;
  let cause;
  let mayBeLost = false;
  for (const outage of outages) {
    if (outage.start > deadline + TOLERANCE_MS || outage.end < deadline) continue;
    const isInexact = outage.cause === 'inexact alarm';
    deadline = isInexact
      ? Math.max(deadline, Math.min(outage.end, fireTime + phone.system.inexactDelayMs))
      : outage.end;
    mayBeLost ||= IS_ANDROID
      ? deadline + TOLERANCE_MS - fireTime > MISSED_ALERT_WINDOW_MS
      : outage.cause === 'notifications off';
    cause = outage.cause;
  }
  return { deadline: deadline + TOLERANCE_MS, cause, mayBeLost };
}

/** Whether the overflow notification preceded `fireTime`, or was itself held up by the system. */
function isCoveredByOverflow(session, deliveryTimes, fireTime) {
  const { overflowTime } = session.reconciliations.findLast(({ time }) => time < fireTime) ?? {};
  if (!(overflowTime <= fireTime)) return false;
  const id = `overflow:${overflowTime}`;
  const { cause } = computeDeadline(session, { fireTime: overflowTime, owedFrom: overflowTime });
  return deliveryTimes.has(id) || session.phone.system.discarded.has(id) || cause !== undefined;
}

function listInterruptionsAt({ interruptions }, time) {
  return interruptions.filter(({ start, end }) => start - TOLERANCE_MS <= time && time <= end);
}

function findLossCause(session, deliveryTimes, expectation) {
  const { id, fireTime, owedFrom, original } = expectation;
  const notificationId = `reminder:${id}:${fireTime}`;
  const { cause, mayBeLost } = computeDeadline(session, expectation);
  if (mayBeLost) return cause;
  if (session.phone.system.discarded.has(notificationId)) return 'display limit';
  if (isCoveredByOverflow(session, deliveryTimes, fireTime)) return 'trigger limit';
  if (
    listInterruptionsAt(session, owedFrom).some(({ triggerIds }) => !triggerIds.has(notificationId))
  )
    return 'process death';
  // An undo does not bring back an alert that was already gone before the undone change.
  return original && findLossCause(session, deliveryTimes, original);
}

/** Returns "onTime", "withdrawn", "lost", "late", or the cause of an exception. */
function judgeExpectation(session, deliveryTimes, expectation) {
  const { id, fireTime, owedFrom } = expectation;
  const notificationId = `reminder:${id}:${fireTime}`;
  const [time] = deliveryTimes.get(notificationId) ?? [];
  if (time <= owedFrom + TOLERANCE_MS) return 'onTime';
  const { deadline, cause } = computeDeadline(session, expectation);
  if (time !== undefined) return time <= deadline ? cause : 'late';

  if (session.oracle.listValidity(id, fireTime, owedFrom, deadline).includes(false))
    return 'withdrawn';
  return findLossCause(session, deliveryTimes, expectation) ?? 'lost';
}

/** Whether the alert came early, for a past time, or after its completion or deletion. */
function isUnexpected(session, notificationId, time) {
  const [, id, fireTimeText] = notificationId.split(':');
  const fireTime = Number(fireTimeText);
  if (time < fireTime) return true;
  if (listInterruptionsAt(session, time).some(({ triggerIds }) => triggerIds.has(notificationId)))
    return false;
  const { oracle } = session;
  const wasValidNear = (instant) =>
    oracle.listValidity(id, fireTime, instant - TOLERANCE_MS, instant).includes(true);
  return (
    !wasValidNear(time) || !(oracle.expectations.has(`${id}:${fireTime}`) || wasValidNear(fireTime))
  );
}

/** Lists `{ outcome, subject, isDelivered }` for each alert owed by `endTime` and each wrong delivery. */
export function judgeSession(session, endTime) {
  const deliveryTimes = new Map();
  for (const { notification, time } of session.phone.system.deliveries) {
    deliveryTimes.set(notification.id, [...(deliveryTimes.get(notification.id) ?? []), time]);
  }

  session.oracle.collectDueAlerts();
  const findings = [...session.oracle.expectations]
    .filter(([, { owedFrom }]) => owedFrom <= endTime)
    .map(([subject, expectation]) => ({
      outcome: judgeExpectation(session, deliveryTimes, expectation),
      subject,
      isDelivered: deliveryTimes.has(`reminder:${subject}`),
    }));
  for (const [subject, times] of deliveryTimes) {
    if (!subject.startsWith('reminder:')) continue;
    if (times.length > 1) findings.push({ outcome: 'duplicate', subject });
    if (isUnexpected(session, subject, times[0])) findings.push({ outcome: 'unexpected', subject });
  }
  return findings.filter(({ outcome }) => outcome !== 'withdrawn');
}
