import { listQuickTimes, proposeDueTime } from '@/domain/quick-times';

import { parseTime } from '../support/records';

const getQuickTimes = (time) =>
  Object.fromEntries(
    listQuickTimes(parseTime(time), 'Europe/Berlin').map(({ label, dueAt }) => [label, dueAt]),
  );

test.each([
  ['10:45', 'Europe/Berlin', '11:00'],
  ['10:45:01', 'Europe/Berlin', '12:00'],
  ['23:50', 'Europe/Berlin', '01-08 01:00'],
  ['10:15', 'Asia/Kathmandu', '11:15'],
])('at %s Berlin time, a phone in %s proposes %s Berlin time', (now, timezone, expected) => {
  expect(proposeDueTime(parseTime(now), timezone)).toBe(parseTime(expected));
});

test('one-tap times have zero seconds', () => {
  expect(getQuickTimes('10:15:40')).toEqual({
    'In 10 min': parseTime('10:25'),
    'In 30 min': parseTime('10:45'),
    'In 1 hour': parseTime('11:15'),
    'This evening': parseTime('18:00'),
    Tomorrow: parseTime('01-08 09:00'),
    'Next week': parseTime('01-11 09:00'),
  });
});

test('"This evening" is offered until 17:00', () => {
  expect(getQuickTimes('16:59')).toHaveProperty('This evening');
  expect(getQuickTimes('17:00')).not.toHaveProperty('This evening');
});

test('"Next week" on a Monday morning is the following Monday', () => {
  expect(getQuickTimes('01-11 08:00')['Next week']).toBe(parseTime('01-18 09:00'));
});
