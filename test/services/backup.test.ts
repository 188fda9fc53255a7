import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { exportBackup, readBackup } from '@/services/backup/export';
import { importBackup } from '@/services/backup/import';

import {
  PROPERTY_SEED,
  repeatArbitrary,
  startTimeArbitrary,
  timezoneArbitrary,
} from '../support/arbitraries';
import {
  buildBackup,
  buildCategory,
  buildReminder,
  buildReminders,
  DAILY,
  NOW,
  parseTime,
} from '../support/records';
import {
  createTestServices,
  injectWriteFailure,
  readFireTimes,
  readReminders,
} from '../support/services';

const BACKUP = buildBackup({
  reminders: [
    buildReminder('Pay rent', '11:00', { categoryId: 'Bills', notes: 'Größe\n2' }),
    buildReminder('Pills', '12:00', { repeatRule: DAILY }),
  ],
  categories: [buildCategory('Bills')],
  tags: [{ id: 'tag', name: 'Home' }],
  reminderTags: [{ reminderId: 'Pay-rent', tagId: 'tag' }],
});
const TEXT = JSON.stringify(BACKUP);

function importFile(context, content) {
  const bytes = Buffer.from(content);
  context.backupFiles.pickFile.mockResolvedValue({
    byteCount: bytes.length,
    readBytes: async () => bytes,
  });
  return importBackup(context);
}

const readRecords = (context) => context.database.read(readBackup);
const changeSecondReminder = (fields) =>
  JSON.stringify({
    ...BACKUP,
    reminders: [BACKUP.reminders[0], { ...BACKUP.reminders[1], ...fields }],
  });
const transformObjects = (transform) =>
  JSON.stringify(BACKUP, (_, value) => (value?.constructor === Object ? transform(value) : value));

test('the example in the format documentation imports', async () => {
  const [, example] = readFileSync('docs/backup-format.md', 'utf8').match(/```json(.+?)```/s);
  const context = await createTestServices();

  expect(await importFile(context, example)).toMatchObject({ status: 'imported', addedCount: 1 });
  expect(await readReminders(context)).toMatchObject([
    { dueAt: parseTime('01-31 09:00'), categoryId: 'bills', tagIds: ['home'] },
  ]);
});

test('export then import gives identical records', async () => {
  const unit = fc.constantFrom(
    'a',
    '0',
    ' ',
    '\n',
    '\r\n',
    '"',
    "'",
    '\\',
    '%',
    '👩‍👧',
    '💊',
    'שלום',
    'دواء',
    '\u200f',
    '\u2028',
    '薬',
  );
  const text = fc.string({ unit, maxLength: 6 }).map((value) => `(${value})`);
  const fieldsArbitrary = fc.record({
    title: text,
    notes: text,
    dueAt: startTimeArbitrary,
    timezone: timezoneArbitrary,
    repeatRule: fc.option(repeatArbitrary),
    completedAt: fc.option(startTimeArbitrary),
    snoozedUntil: fc.option(startTimeArbitrary),
    categoryId: fc.constantFrom(null, 'Bills'),
    icon: fc.constantFrom(null, 'heart'),
    color: fc.constantFrom(null, '#2F7FDB'),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(fieldsArbitrary, { minLength: 1 }), text, async (fieldList, name) => {
      const records = {
        reminders: fieldList.map((fields, index) => buildReminder(`R${index}`, '11:00', fields)),
        categories: [buildCategory('Bills', { name })],
        tags: [{ id: 'tag', name }],
        reminderTags: [{ reminderId: 'R0', tagId: 'tag' }],
      };
      const [source, target] = [await createTestServices(records), await createTestServices()];
      await exportBackup(source);
      const [[fileName, exportedText]] = source.backupFiles.shareFile.mock.calls;
      await importFile(target, exportedText);

      expect(fileName).toBe('punctual-backup-2027-01-07.json');
      expect(JSON.parse(exportedText)).toEqual(buildBackup(records));
      expect(await readRecords(target)).toEqual(buildBackup(records));
    }),
    { seed: PROPERTY_SEED, numRuns: 40 },
  );
});

test.each([
  ['a byte-order mark', `\ufeff${TEXT}`],
  ['tabs and CRLF', JSON.stringify(BACKUP, null, '\t').replaceAll('\n', '\r\n')],
  [
    'reordered keys',
    transformObjects((value) => Object.fromEntries(Object.entries(value).reverse())),
  ],
  ['unknown keys', transformObjects((value) => ({ ...value, isPro: true, notificationId: 'x' }))],
  [
    'no optional keys',
    JSON.stringify(BACKUP, (_, value) => (value === null || value === '' ? undefined : value)),
  ],
  [
    'null for optional fields',
    changeSecondReminder({
      notes: null,
      repeatRule: { ...DAILY, weekdays: null, anchorDay: null, anchorDateTime: null },
    }),
  ],
  [
    'ISO 8601 instants',
    changeSecondReminder({
      dueAt: '2027-01-07T12:00:00+01:00',
      updatedAt: '2027-01-01T11:00:00.000Z',
    }),
  ],
])('a file with %s imports like the original', async (_, text) => {
  const context = await createTestServices();
  const { reconciliation, ...summary } = await importFile(context, text);
  await reconciliation;

  expect(summary).toEqual({
    status: 'imported',
    addedCount: 2,
    updatedCount: 0,
    unchangedCount: 0,
  });
  expect(await readRecords(context)).toEqual(BACKUP);
  expect((await readFireTimes(context)).slice(0, 2)).toEqual([
    parseTime('11:00'),
    parseTime('12:00'),
  ]);
});

test.each([
  ['The file is empty.', ''],
  ['The file is cut off or isn’t JSON.', TEXT.slice(0, -20)],
  ['The file is cut off or isn’t JSON.', 'Shopping list'],
  ['The file isn’t text in the UTF-8 encoding.', [0x89, 0x50, 0x4e, 0x47]],
  ['The file isn’t text in the UTF-8 encoding.', Buffer.from(TEXT, 'latin1')],
  ['The file isn’t text in the UTF-8 encoding.', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['The file wasn’t exported by Punctual.', `${'['.repeat(100_000)}${']'.repeat(100_000)}`],
  ['The file wasn’t exported by Punctual.', 'null'],
  [
    'formatVersion: A newer version of Punctual made this file. Update the app to import it.',
    '{"formatVersion":2}',
  ],
  ['tags: Must be a list.', JSON.stringify({ ...BACKUP, tags: {} })],
  ['Reminder 1: Must be a record.', JSON.stringify({ ...BACKUP, reminders: [7] })],
  ['Reminder 2, title: Title can’t be empty.', changeSecondReminder({ title: '' })],
  ['Reminder 2 (“Pills”), id: Used twice.', changeSecondReminder({ id: 'Pay-rent' })],
  ['Reminder 2 (“Pills”), dueAt: Missing.', changeSecondReminder({ dueAt: undefined })],
  ['dueAt: Use UTC milliseconds', changeSecondReminder({ dueAt: '2027-01-07T12:00' })],
  ['dueAt: Use UTC milliseconds', changeSecondReminder({ dueAt: '2027-02-30T12:00Z' })],
  ['dueAt: Use UTC milliseconds', changeSecondReminder({ dueAt: 1e18 })],
  ['exportedAt: Use UTC milliseconds', JSON.stringify({ ...BACKUP, exportedAt: 1_799_313_300 })],
  ['timezone: Unknown time zone.', changeSecondReminder({ timezone: 'Mars/Olympus' })],
  [
    'completedAt: A completed reminder needs this time',
    changeSecondReminder({ status: 'completed' }),
  ],
  [
    'repeatRule.weekdays: Choose at least one day.',
    changeSecondReminder({ repeatRule: { freq: 'weekdays', interval: 1, weekdays: [] } }),
  ],
  [
    'repeatRule.interval: Use a whole number from 1 to 99.',
    changeSecondReminder({ repeatRule: { freq: 'daily', interval: 0 } }),
  ],
])('invalid file %# is refused with "%s" and changes nothing', async (cause, content) => {
  const context = await createTestServices({ reminders: buildReminders(2) });
  const initialRecords = await readRecords(context);

  expect(await importFile(context, content)).toEqual({
    status: 'invalid',
    cause: expect.stringContaining(cause),
  });
  expect(await readRecords(context)).toEqual(initialRecords);
});

test('a file over 50 MB is refused before it is read', async () => {
  const context = await createTestServices();
  const readBytes = jest.fn();
  context.backupFiles.pickFile.mockResolvedValue({ byteCount: 50 * 1024 * 1024 + 1, readBytes });

  expect(await importBackup(context)).toEqual({
    status: 'invalid',
    cause: 'The file is larger than 50 MB.',
  });
  expect(readBytes).not.toHaveBeenCalled();
});

test('export refuses to write a file that import would refuse', async () => {
  const context = await createTestServices({
    reminders: buildReminders(8500, { notes: '\u0001'.repeat(1000) }),
  });

  expect(await exportBackup(context)).toMatchObject({ status: 'tooLarge' });
  expect(context.backupFiles.shareFile).not.toHaveBeenCalled();
});

test('a failure in the last statement of an import changes nothing', async () => {
  const context = await createTestServices();
  await injectWriteFailure(context, 'INSERT', 'reminderTags');

  await expect(importFile(context, TEXT)).rejects.toThrow('injected failure');
  expect(await readRecords(context)).toEqual(buildBackup());
});

test('the newer updatedAt wins, a tie keeps the stored record, and a second import changes nothing', async () => {
  const context = await createTestServices({ reminders: buildReminders(3, { updatedAt: NOW }) });
  const reminders = buildReminders(4, { notes: 'imported' }).map((reminder, index) => ({
    ...reminder,
    updatedAt: NOW - 1 + index,
  }));
  const text = JSON.stringify(buildBackup({ reminders }));

  expect(await importFile(context, text)).toMatchObject({
    addedCount: 1,
    updatedCount: 1,
    unchangedCount: 2,
  });
  expect(await importFile(context, text)).toMatchObject({
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 4,
  });
  expect((await readReminders(context)).map(({ notes }) => notes)).toEqual([
    '',
    '',
    'imported',
    'imported',
  ]);
});

test('existing names are reused, and an unknown categoryId becomes None', async () => {
  const context = await createTestServices({
    categories: [buildCategory('BILLS')],
    tags: [{ id: 'stored', name: 'home' }],
  });
  await importFile(context, changeSecondReminder({ categoryId: 'missing' }));

  expect(await readReminders(context)).toMatchObject([
    { categoryId: 'BILLS', tagIds: ['stored'] },
    { categoryId: null },
  ]);
  expect(await readRecords(context)).toMatchObject({
    categories: [{ name: 'BILLS' }],
    tags: [{ name: 'home' }],
  });
});
