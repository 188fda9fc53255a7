import { buildActiveItems, computeSectionEnds } from '@/domain/list-items';
import { describeSchedule } from '@/domain/reminder-labels';

import { BERLIN_SETTINGS } from '../support/dependencies';
import { buildReminder, NOW, parseTime } from '../support/records';

const CLOCK = { ...BERLIN_SETTINGS, now: NOW };

test.each([
  ['10:15', {}, { due: 'Today, 10:15 AM', overdue: 'Due now' }],
  [
    '10:00',
    { snoozedUntil: parseTime('10:25') },
    { overdue: '15 min overdue', snooze: 'Snoozed until 10:25 AM' },
  ],
  ['08:00', { snoozedUntil: parseTime('08:10') }, { overdue: '2 hours overdue', snooze: null }],
  ['01-06 09:00', {}, { due: 'Yesterday, 9:00 AM', overdue: '1 day overdue' }],
  [
    '12-31 23:00',
    { timezone: 'Asia/Tokyo' },
    { due: 'Fri, Dec 31, 11:00 PM', storedTimezone: null },
  ],
  [Date.parse('2028-01-01T00:00+01:00'), {}, { due: 'Jan 1, 2028, 12:00 AM' }],
  [
    '11:00',
    { repeatRule: { freq: 'weekly', interval: 2 }, timezone: 'Europe/Paris' },
    { repeat: 'Every 2 weeks', storedTimezone: null },
  ],
  [
    '11:00',
    { repeatRule: { freq: 'weekdays', interval: 1, weekdays: [0, 1] } },
    { repeat: 'Mon, Sun' },
  ],
])('a reminder due %s with %j has the labels %j', (dueTime, fields, expected) => {
  expect(describeSchedule(buildReminder('A', dueTime, fields), CLOCK)).toMatchObject(expected);
});

test('formats follow the locale and the 24-hour setting', () => {
  const clock = { ...CLOCK, locale: 'de-DE', uses24HourClock: true };

  expect(describeSchedule(buildReminder('A', '01-14 00:05'), clock).due).toBe(
    'Do., 14. Jan., 00:05',
  );
});

test.each([
  ['10:15', 'Overdue'],
  ['23:59', 'Today'],
  ['01-08 00:00', 'Tomorrow'],
  ['01-14 23:59', 'Next 7 days'],
  ['01-15 00:00', 'Later'],
])('a reminder due %s is in the section %s', (dueTime, title) => {
  expect(
    buildActiveItems([buildReminder('A', dueTime)], computeSectionEnds(CLOCK), []),
  ).toMatchObject([{ title }, { key: 'A' }]);
});
