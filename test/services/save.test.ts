import { completeReminders } from '@/services/reminders/commands';
import { loadEditableReminder } from '@/services/reminders/queries';
import { saveReminder } from '@/services/reminders/save';

import { BERLIN_SETTINGS } from '../support/dependencies';
import { buildReminder, DAILY, MONTHLY, parseTime } from '../support/records';
import {
  createTestServices,
  injectWriteFailure,
  readFireTimes,
  readReminders,
} from '../support/services';

const FIELDS = { title: 'Pay rent', dueAt: parseTime('11:00') };

test.each([
  [{ title: ' \n ' }, { title: 'Title can’t be empty' }],
  [{ title: '😀'.repeat(121) }, { title: 'Title can be up to 120 characters' }],
  [{ notes: 'x'.repeat(1001) }, { notes: 'Notes can be up to 1000 characters' }],
  [{ tagNames: ['ok', 'x'.repeat(31)] }, { tagNames: 'A tag can be up to 30 characters' }],
  [{ repeat: { freq: 'daily', interval: 100 } }, { interval: 'Use a whole number from 1 to 99' }],
  [{ repeat: { freq: 'daily', interval: NaN } }, { interval: 'Use a whole number from 1 to 99' }],
  [
    { repeat: { freq: 'weekdays', interval: 1, weekdays: [] } },
    { weekdays: 'Choose at least one day' },
  ],
])('invalid input %# is refused with a message for its field', async (fields, errors) => {
  const context = await createTestServices();

  expect(await saveReminder(context, { fields: { ...FIELDS, ...fields } })).toEqual({
    status: 'invalid',
    errors,
  });
  expect(await readReminders(context)).toEqual([]);
});

test.each([
  [` ${'😀'.repeat(120)} `, '😀'.repeat(120)],
  [`'); DROP TABLE reminders; -- "\\`, `'); DROP TABLE reminders; -- "\\`],
  ['{"a": [1]}', '{"a": [1]}'],
  ['007', '007'],
  ['a\0b\ud83d', 'ab'],
])('title %# is trimmed and stored as text', async (title, expectedTitle) => {
  const context = await createTestServices();
  await saveReminder(context, { fields: { ...FIELDS, title } });

  expect(await readReminders(context)).toMatchObject([{ title: expectedTitle }]);
});

test('a past time needs a confirmation and schedules no alert', async () => {
  const context = await createTestServices();
  const fields = { ...FIELDS, dueAt: parseTime('10:00') };
  expect(await saveReminder(context, { fields })).toEqual({
    status: 'needsConfirmation',
    confirmation: 'pastTime',
  });

  const commit = await saveReminder(context, { fields, confirmations: ['pastTime'] });
  await commit.reconciliation;
  expect(await readFireTimes(context)).toEqual([]);

  const [{ id }] = await readReminders(context);
  expect(await saveReminder(context, { id, fields: { title: 'Renamed' } })).toMatchObject({
    status: 'committed',
  });
});

test('every save leaves exactly one scheduled alert', async () => {
  const context = await createTestServices({ reminders: [buildReminder('A')] });
  for (const fields of [{ dueAt: parseTime('12:00') }, { title: 'B' }, { notes: 'C' }]) {
    await (
      await saveReminder(context, { id: 'A', fields })
    ).reconciliation;
  }

  expect((await context.scheduler.listScheduled()).pending).toMatchObject([
    { title: 'B', body: 'C', fireTime: parseTime('12:00') },
  ]);
});

test('only a changed time clears the snooze and stores the phone’s timezone', async () => {
  const fields = { timezone: 'Asia/Tokyo', snoozedUntil: parseTime('10:25') };
  const context = await createTestServices({ reminders: [buildReminder('A', '10:00', fields)] });

  await saveReminder(context, { id: 'A', fields: { title: 'B' } });
  expect(await readReminders(context)).toMatchObject([fields]);
  await saveReminder(context, { id: 'A', fields: { dueAt: parseTime('12:00') } });
  expect(await readReminders(context)).toMatchObject([
    { timezone: BERLIN_SETTINGS.timezone, snoozedUntil: null },
  ]);
});

test.each([
  [
    { dueAt: parseTime('02-28 18:00') },
    { ...MONTHLY, anchorDay: 31, anchorDateTime: '2027-02-28T18:00' },
  ],
  [
    { dueAt: parseTime('02-27 09:00') },
    { ...MONTHLY, anchorDay: 27, anchorDateTime: '2027-02-27T09:00' },
  ],
  [
    { repeat: { freq: 'monthly', interval: 2 } },
    { freq: 'monthly', interval: 2, anchorDay: 31, anchorDateTime: '2027-02-28T09:00' },
  ],
  [{ repeat: DAILY }, { ...DAILY, anchorDateTime: '2027-02-28T09:00' }],
  [{ repeat: null }, null],
])('editing %j of a series on the 31st gives the rule %j', async (fields, expectedRule) => {
  const repeatRule = { ...MONTHLY, anchorDay: 31, anchorDateTime: '2026-12-31T09:00' };
  const context = await createTestServices({
    reminders: [buildReminder('A', '02-28 09:00', { repeatRule })],
  });
  await saveReminder(context, { id: 'A', fields });

  expect((await readReminders(context))[0].repeatRule).toEqual(expectedRule);
});

test('tag names are unique without regard to case, and history keeps them', async () => {
  const context = await createTestServices({ tags: [{ id: 'school', name: 'Школа' }] });
  await saveReminder(context, {
    fields: { ...FIELDS, repeat: DAILY, tagNames: ['ШКОЛА', 'школа', ' home '] },
  });
  await completeReminders(context, [(await readReminders(context))[0].id]);

  const [, record] = await readReminders(context);
  expect((await loadEditableReminder(context, record.id)).draft.tagNames).toEqual([
    'home',
    'Школа',
  ]);
});

test('a failed write changes nothing', async () => {
  const context = await createTestServices();
  await injectWriteFailure(context, 'INSERT', 'reminderTags');

  await expect(
    saveReminder(context, { fields: { ...FIELDS, tagNames: ['home'] } }),
  ).rejects.toThrow('injected failure');
  expect(await readReminders(context)).toEqual([]);
});

test('a refused schedule is logged without the reminder’s text', async () => {
  const context = await createTestServices();
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  context.scheduler.schedule = async ({ title }) =>
    Promise.reject(new Error(`Cannot schedule ${title}`));

  const commit = await saveReminder(context, { fields: FIELDS });

  expect(await commit.reconciliation).toMatchObject({ hasFailure: true, acceptedAlerts: [] });
  expect(warn).toHaveBeenCalled();
  expect(warn.mock.calls.join()).not.toContain('Pay rent');
});
