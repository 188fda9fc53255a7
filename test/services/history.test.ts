import { deleteCategory } from '@/services/categories';
import {
  completeReminders,
  deleteReminders,
  moveReminders,
  rescheduleReminders,
} from '@/services/reminders/commands';
import { reopenReminders } from '@/services/reminders/reopen';
import { saveReminder } from '@/services/reminders/save';
import { undoChanges } from '@/services/reminders/undo';

import { buildCategory, buildReminder, DAILY, NOW, parseTime } from '../support/records';
import { createTestServices, readFireTimes, readReminders } from '../support/services';

function createServicesWithSeries() {
  return createTestServices({
    reminders: [
      buildReminder('Series', '08:00', {
        repeatRule: DAILY,
        snoozedUntil: parseTime('10:25'),
        categoryId: 'Health',
      }),
      buildReminder('Single'),
    ],
    categories: [buildCategory('Health')],
    tags: [{ id: 'tag', name: 'pills' }],
    reminderTags: [{ reminderId: 'Series', tagId: 'tag' }],
  });
}

async function readState(context) {
  const reminders = await readReminders(context);
  return {
    reminders: Object.fromEntries(
      reminders.map((reminder) => [reminder.id, { ...reminder, updatedAt: 0 }]),
    ),
    fireTimes: await readFireTimes(context),
  };
}

test.each([
  ['complete', completeReminders, undefined],
  ['ending a series', completeReminders, { endsSeries: true }],
  ['delete', deleteReminders, undefined],
  ['reschedule', rescheduleReminders, parseTime('14:00')],
  ['move', moveReminders, null],
])(
  'undoing %s, done twice, restores ids, tags, snoozes and alerts',
  async (_, command, parameter) => {
    const context = await createServicesWithSeries();
    const initialState = await readState(context);
    const first = await command(context, ['Series', 'Single'], parameter);
    const second = await command(context, ['Series', 'Single'], parameter);
    expect(await readState(context)).not.toEqual(initialState);

    await (
      await undoChanges(context, [...first.groups, ...second.groups])
    ).reconciliation;

    expect(await readState(context)).toEqual(initialState);
  },
);

test('undo keeps a later edit to another field, and yields to a later completion', async () => {
  const context = await createTestServices({ reminders: [buildReminder('A'), buildReminder('B')] });
  const { groups } = await rescheduleReminders(context, ['A', 'B'], parseTime('14:00'));
  await saveReminder(context, { id: 'A', fields: { title: 'Edited' } });
  await completeReminders(context, ['B']);
  await undoChanges(context, groups);

  expect(await readReminders(context)).toMatchObject([
    { title: 'Edited', dueAt: parseTime('11:00') },
    { status: 'completed', dueAt: parseTime('14:00') },
  ]);
});

test('undo restores a reminder whose category was deleted meanwhile', async () => {
  const context = await createServicesWithSeries();
  const { groups } = await deleteReminders(context, ['Series']);
  await deleteCategory(context, 'Health');
  await undoChanges(context, groups);

  expect((await readState(context)).reminders.Series).toMatchObject({
    categoryId: null,
    tagIds: ['tag'],
  });
});

test('completing a repeat writes one history record and skips missed occurrences', async () => {
  const context = await createTestServices({
    reminders: [buildReminder('A', '01-02 08:00', { repeatRule: DAILY })],
  });
  await (
    await completeReminders(context, ['A'])
  ).reconciliation;

  expect(await readReminders(context)).toMatchObject([
    { id: 'A', status: 'active', dueAt: parseTime('01-08 08:00') },
    { sourceReminderId: 'A', completedAt: NOW, dueAt: parseTime('01-02 08:00') },
  ]);
  expect((await readFireTimes(context))[0]).toBe(parseTime('01-08 08:00'));
});

test('unticking an older history record makes it a one-time reminder', async () => {
  const context = await createTestServices({
    reminders: [buildReminder('A', '08:00', { repeatRule: DAILY })],
  });
  await completeReminders(context, ['A']);
  await completeReminders(context, ['A']);
  const [, olderRecord] = await readReminders(context);
  await reopenReminders(context, [olderRecord.id]);

  expect(await readReminders(context)).toMatchObject([
    { id: 'A', dueAt: parseTime('01-09 08:00') },
    { status: 'active', dueAt: parseTime('08:00'), repeatRule: null, sourceReminderId: null },
    { status: 'completed' },
  ]);
});

test('unticking an ended series resumes it', async () => {
  const context = await createTestServices({
    reminders: [buildReminder('A', '08:00', { repeatRule: DAILY })],
  });
  await (
    await completeReminders(context, ['A'], { endsSeries: true })
  ).reconciliation;
  expect(await readFireTimes(context)).toEqual([]);

  await (
    await reopenReminders(context, ['A'])
  ).reconciliation;
  expect((await readFireTimes(context))[0]).toBe(parseTime('01-08 08:00'));
});
