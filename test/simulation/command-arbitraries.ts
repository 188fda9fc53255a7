import * as fc from 'fast-check';

import { repeatArbitrary, timezoneArbitrary } from '../support/arbitraries';

const HOUR_MS = 3_600_000;

function chooseWeighted(...entries) {
  return fc.oneof(...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

function defineCommand(weight, name, parameters = {}) {
  // The next command starts at once, during this one's reconciliation, or after it.
  const gap = fc.constantFrom('idle', 'idle', 'none', 3, 9, 40);
  return [
    weight,
    fc.record({ name: fc.constant(name), ...parameters, gap }, { noNullPrototype: true }),
  ];
}

const minuteCount = chooseWeighted(
  [5, fc.integer({ min: 1, max: 15 })],
  [3, fc.nat(3 * 24 * 60)],
  [1, fc.integer({ min: -3000, max: 0 })],
);
const durationMs = chooseWeighted(
  [8, fc.nat(HOUR_MS / 2)],
  [8, fc.nat(30 * HOUR_MS)],
  [3, fc.nat(100 * HOUR_MS)],
  [1, fc.nat(800 * HOUR_MS)],
);
const repeat = fc.option(repeatArbitrary, { freq: 2 });
const index = fc.nat(5);
const fault = fc.record({
  skipCount: fc.nat(12),
  fault: fc.constantFrom('reject', 'rejectAfter', 'kill'),
});

export const commandsArbitrary = fc.array(
  chooseWeighted(
    defineCommand(16, 'createReminder', { minuteCount, repeat }),
    defineCommand(6, 'changeReminder', {
      change: fc.constantFrom('rename', 'editTime'),
      index,
      minuteCount,
      undoDelayMs: fc.constant(null),
    }),
    defineCommand(12, 'changeReminder', {
      change: fc.constantFrom('complete', 'delete', 'reschedule'),
      index,
      minuteCount,
      undoDelayMs: fc.option(fc.nat(8000), { freq: 2 }),
    }),
    defineCommand(2, 'importReminders', {
      count: fc.constantFrom(1, 2, 3, 5, 30, 70, 230),
      minuteCount,
      stepMinuteCount: fc.constantFrom(60, 1, 0),
      repeat,
    }),
    defineCommand(14, 'pressAction', {
      action: fc.constantFrom('done', 'snooze'),
      age: fc.constantFrom(0, 0, 1, 4),
      eventCount: fc.constantFrom(1, 2),
    }),
    defineCommand(4, 'clearNotifications'),
    defineCommand(4, 'openApp'),
    defineCommand(12, 'advanceTime', { durationMs }),
    defineCommand(16, 'approachNextAlert', {
      offsetMs: fc.constantFrom(60_000, 6000, 1000, 0, -5, -100, -2000, -6000),
    }),
    defineCommand(4, 'killProcess'),
    defineCommand(6, 'leaveApp', { dropsDeliveredEvents: fc.boolean() }),
    defineCommand(2, 'changeTimezone', { timezone: timezoneArbitrary }),
    defineCommand(6, 'injectFaults', { faults: fc.array(fault, { minLength: 1, maxLength: 2 }) }),
    defineCommand(2, 'forceStop'),
    defineCommand(2, 'reboot', {
      durationMs: fc.constantFrom(60_000, 60_000, HOUR_MS, 26 * HOUR_MS),
    }),
    defineCommand(2, 'toggleExactAlarms'),
    defineCommand(1, 'denyNotifications', { durationMs: fc.nat(2 * HOUR_MS) }),
  ),
  { minLength: 1, maxLength: 50, size: 'max' },
);
