import { snoozeReminder } from '@/services/reminders/commands';
import { loadSettings, savePreferences } from '@/services/settings';

import { buildReminder, parseTime } from '../support/records';
import { createTestServices, readFireTimes } from '../support/services';

test.each([0, 121, 1.5, NaN])('a snooze of %p minutes is refused', async (snoozeMinutes) => {
  const context = await createTestServices();

  expect((await savePreferences(context, { snoozeMinutes })).errors).toEqual({
    snoozeMinutes: 'Use a whole number from 1 to 120',
  });
  expect((await loadSettings(context)).snoozeMinutes).toBe(10);
});

test('Snooze uses the stored minutes', async () => {
  const context = await createTestServices({ reminders: [buildReminder('A', '10:00')] });
  await savePreferences(context, { snoozeMinutes: 120 });
  await (
    await snoozeReminder(context, 'A', parseTime('10:00'))
  ).reconciliation;

  expect(await readFireTimes(context)).toEqual([parseTime('12:15')]);
});
