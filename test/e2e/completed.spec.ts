import { expect } from '@playwright/test';

import {
  buildCategory,
  buildReminder,
  buildReminders,
  NOW,
  parseTime,
  WEEKLY,
} from '../support/records';
import { test } from './app-page';

test('rows are grouped by completion day, newest first', async ({ app, page }) => {
  const times = ['01-02 09:00', '08:00', '01-06 23:59', '09:30'];
  await app.open({
    reminders: times.map((time) => buildReminder(time, time, { completedAt: parseTime(time) })),
  });
  await app.tapTab('Completed, 4');

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Today',
    'Yesterday',
    'Sat, Jan 2',
  ]);
  await expect(app.completedRows).toHaveText([/9:30 AM/, /8:00 AM/, /11:59 PM/, /9:00 AM/]);
});

test('unticking a repeat that was ticked by mistake moves its series back', async ({ app }) => {
  await app.open({ reminders: [buildReminder('Bins', '01-08 17:00', { repeatRule: WEEKLY })] });
  await app.tapCheckbox('Complete Bins');
  await expect(app.rows).toContainText('Jan 15');
  await app.advanceTo(parseTime('10:20'));
  await app.tapTab('Completed');
  await app.tapCheckbox('Reopen Bins');

  await expect(app.completedRows).toHaveCount(0);
  expect(await app.readReminders()).toMatchObject([
    { dueAt: parseTime('01-08 17:00'), repeatRule: WEEKLY },
  ]);
});

test('Edit shows the times read-only, and "Remind me again" copies the text', async ({ app }) => {
  await app.open({
    reminders: [buildReminder('Haircut', '09:00', { completedAt: NOW, notes: 'Short' })],
  });
  await app.tapTab('Completed');
  await app.getRow('Haircut').tap();
  await expect(app.getDialog()).toContainText('Was dueToday, 9:00 AM');
  await expect(app.getButton(/^Time/)).toBeHidden();
  await app.tapButtons('Remind me again', 'Next week', 'Save');

  await expect(app.toast).toContainText('Alert set for Mon, Jan 11, 9:00 AM');
  expect(await app.readReminders()).toMatchObject([
    { status: 'completed' },
    { status: 'active', title: 'Haircut', notes: 'Short' },
  ]);
});

test('"Clear completed" confirms with the count and respects the filter', async ({ app }) => {
  await app.open({
    categories: [buildCategory('Work')],
    reminders: [
      ...buildReminders(2, { completedAt: NOW, categoryId: 'Work' }),
      buildReminder('Other', '09:00', { completedAt: NOW }),
    ],
  });
  await app.tapTab('Completed');
  await app.tapOption('Work');
  await app.tapButtons('Clear completed');
  await expect(app.getDialog('Delete 2 completed reminders?')).toBeVisible();
  await app.tapButtons('Delete');

  await expect(app.toast).toContainText('2 reminders deleted');
  expect(await app.readReminders()).toMatchObject([{ title: 'Other' }]);
});
