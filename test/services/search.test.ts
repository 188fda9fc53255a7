import { listReminderIds } from '@/services/reminders/queries';

import { buildReminder } from '../support/records';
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

  expect(await listReminderIds(context, { status: 'active', searchText })).toEqual(expectedIds);
});
