import { expect } from '@playwright/test';

import { buildCategory, buildReminders } from '../support/records';
import { test } from './app-page';

test('a category is added with a color, and a bad name gets a message', async ({ app, page }) => {
  await app.open({ categories: [buildCategory('Work')] });
  await app.startReminder('Gas');
  await app.tapButtons(/^Category/, 'New category');
  for (const [name, message] of [
    [' ', 'Name can’t be empty'],
    ['x'.repeat(41), 'Name can be up to 40 characters'],
    ['WORK', 'You already have a category with this name'],
  ]) {
    await app.getField('Name').fill(name);
    await app.tapButtons('Save');
    await expect(page.getByRole('alert')).toHaveText(message);
  }
  await app.getField('Name').fill('Bills');
  await app.tapOption('Orange');
  await app.tapButtons('Save');
  await expect(app.getButton('Category, Bills')).toBeVisible();
  await app.tapButtons('Save');

  await expect(app.rows).toHaveText([/Gas.*Bills/]);
});

test('a category is counted, renamed and deleted to None', async ({ app }) => {
  await app.open({
    categories: [buildCategory('Work')],
    reminders: buildReminders(2, { categoryId: 'Work' }),
  });
  await app.tapOption('Work');
  await app.tapTab('Categories');
  await app.tapButtons('Work, 2 active · 0 completed');
  await app.getField('Name').fill('Office');
  await app.tapButtons('Save', 'Delete Office', 'Delete');
  await expect(app.getHeading('No categories yet')).toBeVisible();

  await app.tapTab('Reminders');
  await expect(app.rows).toHaveCount(2);
});
