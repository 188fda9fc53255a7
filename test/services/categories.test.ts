import { deleteCategory, listCategories, saveCategory } from '@/services/categories';

import { buildCategory, buildReminder } from '../support/records';
import { createTestServices, readReminders } from '../support/services';

const color = '#2F7FDB';

test.each([
  ['Work', ' wORK '],
  ['Работа', 'РАБОТА'],
  ['Straße', 'STRASSE'],
  ['Λογαριασμός', 'ΛΟΓΑΡΙΑΣΜΌΣ'],
  ['İş', 'iş'],
  ['Caf\u00e9', 'CAFE\u0301'],
])('"%s" and "%s" are the same name', async (name, otherName) => {
  const context = await createTestServices();
  await saveCategory(context, { name, color });

  expect(await saveCategory(context, { name: otherName, color })).toEqual({
    status: 'invalid',
    errors: { name: 'You already have a category with this name' },
  });
});

test('a name can differ by an accent, and a rename can change only the case', async () => {
  const context = await createTestServices({ categories: [buildCategory('cafe')] });
  await saveCategory(context, { name: 'café', color });
  await saveCategory(context, { id: 'cafe', name: 'Cafe', color });

  expect(await listCategories(context)).toMatchObject([{ name: 'Cafe' }, { name: 'café' }]);
});

test('deleting a category moves its reminders to None', async () => {
  const context = await createTestServices({
    categories: [buildCategory('Work')],
    reminders: [buildReminder('A', '11:00', { categoryId: 'Work' })],
  });
  await deleteCategory(context, 'Work');

  expect(await readReminders(context)).toMatchObject([{ categoryId: null }]);
});
