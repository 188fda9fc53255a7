import { createAlert, planAlerts } from '@/domain/alert-plan';
import { indexById } from '@/utils/records';

import { buildReminder, buildReminders, DAILY, NOW, parseTime } from '../support/records';

const HOURLY = { freq: 'hourly', interval: 1 };

function planFor(reminders, options) {
  return planAlerts({
    reminders: indexById(reminders),
    undelivered: [],
    triggerLimit: 60,
    now: NOW,
    ...options,
  });
}

test('only an active reminder with a future time has an alert', () => {
  const reminders = [
    buildReminder('Future'),
    buildReminder('Past', '10:00'),
    buildReminder('Done', '11:00', { completedAt: NOW }),
  ];

  expect(planFor(reminders)).toMatchObject([
    { reminderId: 'Future', fireTime: parseTime('11:00') },
  ]);
});

test.each([
  ['10:25', ['10:25', '11:00']],
  ['11:00', ['11:00', '01-08 11:00']],
])('a snooze until %s and an occurrence at 11:00 start with %j', (snoozeTime, expectedTimes) => {
  const reminder = buildReminder('A', '01-06 11:00', {
    repeatRule: DAILY,
    snoozedUntil: parseTime(snoozeTime),
  });

  expect(
    planFor([reminder])
      .slice(0, 2)
      .map(({ fireTime }) => fireTime),
  ).toEqual(expectedTimes.map(parseTime));
});

test('frequent repeats do not displace the next alert of a distant reminder', () => {
  const alerts = planFor([
    ...buildReminders(5, { repeatRule: HOURLY }),
    buildReminder('Rent', '02-01 09:00'),
  ]);

  expect(alerts).toHaveLength(60);
  expect(alerts.at(-1).reminderId).toBe('Rent');
  expect(alerts.at(-2)).toMatchObject({ reminderId: null, fireTime: alerts.at(-3).fireTime });
});

test.each([
  ['01-06 10:16', 1],
  ['01-06 10:14', 0],
])('an undelivered alert for %s is planned %i times', (dueTime, expectedCount) => {
  const reminder = buildReminder('A', dueTime);

  expect(
    planFor([reminder], { undelivered: [createAlert(reminder, reminder.dueAt)] }),
  ).toHaveLength(expectedCount);
});
