import { searchReminders } from '@/services/reminders/queries';

import { buildReminder, buildReminders, NOW } from '../support/records';
import { createTestServices } from '../support/services';

const TEXTS = {
  cafe: ['Café in Łódź', 'Bring cash'],
  discount: ['50% off at Mum’s', 'code SAVE_10'],
  form: ['Sign the form', ''],
  cyrillic: ['Оплатить счёт', ''],
  japanese: ['歯医者の予約', ''],
};

test.each([
  ['CAFE lodz', ['cafe']],
  ['cash café', ['cafe']],
  ['cash form', []],
  ['%', ['discount']],
  ['_', ['discount']],
  ["mum's", ['discount']],
  ['" OR 1=1 --', []],
  ['sch sign', ['form']],
  ['СЧЕТ', ['cyrillic']],
  ['予約', ['japanese']],
])('searching for %j finds %j', async (searchText, expectedIds) => {
  const context = await createTestServices({
    reminders: Object.entries(TEXTS).map(([id, [title, notes]]) =>
      buildReminder(title, '11:00', { id, notes }),
    ),
    tags: [{ id: 'tag', name: 'School' }],
    reminderTags: [{ reminderId: 'form', tagId: 'tag' }],
  });

  const matches = await searchReminders(context, searchText, { offset: 0, limit: 40 });
  expect(matches.map(({ id }) => id)).toEqual(expectedIds);
});

test('every page is a slice of the active matches followed by the completed ones', async () => {
  const completed = [1, 2, 3, 4].map((age) =>
    buildReminder(`Completed item ${age}`, '09:00', { completedAt: NOW - age }),
  );
  const matches = [...buildReminders(3), ...completed];
  const context = await createTestServices({ reminders: [...matches, buildReminder('Other')] });

  for (let offset = 0; offset <= matches.length; offset++) {
    for (const limit of [1, 2, 3, 10]) {
      expect(await searchReminders(context, 'item', { offset, limit })).toMatchObject(
        matches.slice(offset, offset + limit),
      );
    }
  }
});
