import { expect } from '@playwright/test';

import {
  buildCategory,
  buildReminder,
  buildReminders,
  DAILY,
  MONTHLY,
  NOW,
  parseTime,
} from '../support/records';
import { test } from './app-page';
import { findLayoutFaults } from './layout-checks';
import { emulateDoubleTextSize } from './text-size';

const OVERDUE_DAILY = buildReminder('Dose', '01-02 08:00', { repeatRule: DAILY });

test('Acceptance check 7: Monthly repeat clamping', async ({ app }) => {
  await app.open({ isPro: true });
  await app.startReminder('Rent');
  await app.tapButtons(/^Date/, 'January 31, 2027', 'OK', /^Repeat/);
  await app.tapOption('Monthly');
  await app.tapButtons('Save');
  await app.tapCheckbox('Complete Rent');

  await expect(app.rows).toHaveText([/Feb 28, 11:00 AM.*Monthly/]);
  await expect(app.rows).toBeInViewport({ ratio: 1 });
  expect((await app.readReminders())[0]).toMatchObject({
    dueAt: parseTime('02-28 11:00'),
    repeatRule: MONTHLY,
  });
});

test('Acceptance check 8: Overdue completion dialog', async ({ app }) => {
  await app.open({ reminders: [OVERDUE_DAILY] });
  await app.tapCheckbox('Complete Dose');
  await app.tapButtons('Done and schedule next');

  await expect(app.rows).toContainText('Tomorrow, 8:00 AM');
  expect(await app.readReminders()).toMatchObject([
    { dueAt: parseTime('01-08 08:00') },
    { status: 'completed' },
  ]);
  await expect(app.notifications).toHaveCount(0);
});

test('"Mark done" ends a series and says so', async ({ app }) => {
  await app.open({ reminders: [OVERDUE_DAILY] });
  await app.tapCheckbox('Complete Dose');
  await expect(app.getDialog()).toContainText('Ends the series');
  await app.tapButtons('Mark done');

  await expect(app.rows).toHaveCount(0);
  await expect.poll(() => app.readFireTimes()).toEqual([]);
});

test('"Reschedule…" moves one occurrence and not the series', async ({ app }) => {
  await app.open({ reminders: [OVERDUE_DAILY] });
  await app.tapCheckbox('Complete Dose');
  await app.tapButtons('Reschedule…', 'OK');
  await app.enterTime('2', '00', 'PM');
  await expect(app.rows).toContainText('Today, 2:00 PM');
  await expect(app.toast).toContainText('Undo');

  await app.advanceTo(parseTime('14:01'));
  await app.tapCheckbox('Complete Dose');
  await app.tapButtons('Done and schedule next');
  await expect(app.rows).toContainText('Tomorrow, 8:00 AM');
});

test('sections follow the minute and midnight', async ({ app, page }) => {
  const dueTimes = ['10:17', '01-08 09:00', '01-09 09:00', '01-15 09:00'];
  await app.open({ reminders: dueTimes.map((time) => buildReminder(time, time)) });
  const headings = page.getByRole('heading', { level: 2 });
  await expect(headings).toHaveText(['Today1', 'Tomorrow1', 'Next 7 days1', 'Later1']);

  await app.advanceTo(parseTime('10:17'));
  await expect(app.getHeading('Overdue, 1')).toBeVisible();
  await app.advanceTo(parseTime('01-08 00:00'));
  await expect(app.getHeading('Later, 1')).toBeHidden();
  await expect(app.getRow('01-08 09:00')).toContainText('Today, 9:00 AM');
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`two taps 200 ms apart complete one reminder with motion set to ${reducedMotion}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.open({ reminders: buildReminders(2) });
    await app.doubleTap(page.getByRole('checkbox', { name: 'Item 1' }));

    await expect(app.rows).toHaveText([/Item 2/]);
    expect(await app.readReminders()).toMatchObject([
      { status: 'completed' },
      { status: 'active' },
    ]);
  });
}

test('the filter applies to both sections, presets Create and has its own empty state', async ({
  app,
}) => {
  await app.open({
    categories: [buildCategory('Work')],
    reminders: [buildReminder('Loose'), buildReminder('Done', '09:00', { completedAt: NOW })],
  });
  await app.tapOption('Work');
  await expect(app.getHeading('Nothing in this category')).toBeVisible();
  await app.startReminder('Report');
  await app.tapButtons('Save');
  await expect(app.rows).toHaveText([/Report.*Work/]);

  await app.tapTab('Completed, 0');
  await expect(app.getHeading('Nothing completed in this category')).toBeVisible();
  await app.tapOption('None');
  await expect(app.completedRows).toHaveCount(1);
});

test('a long list mounts few rows, loads pages and keeps its position', async ({ app, page }) => {
  await app.open({ reminders: buildReminders(300) });
  const list = page.getByTestId('reminder-list');
  await expect(async () => {
    await list.evaluate((element) => (element.scrollTop = element.scrollHeight));
    await expect(app.getRow('Item 300')).toBeInViewport({ timeout: 300 });
  }).toPass();

  for (const name of ['Completed', 'Active', 'Settings', 'Reminders']) await app.tapTab(name);
  await app.getRow('Item 298').tap();
  await app.getField('Title').fill('Edited');
  expect(await app.rows.count()).toBeLessThan(30);
  await app.tapButtons('Save');
  await expect(app.getRow('Edited')).toBeInViewport();
});

test('the completion dialog fits 320 px, double text and a 120-character title', async ({
  app,
  page,
}) => {
  const title = 'W'.repeat(120);
  await page.setViewportSize({ width: 320, height: 568 });
  await emulateDoubleTextSize(page);
  await app.open({ reminders: [{ ...OVERDUE_DAILY, title }] });
  await expect(app.rows).toHaveCount(1);
  await app.tapCheckbox(`Complete ${title}`);

  for (const name of ['Done and schedule next', 'Mark done', 'Reschedule…']) {
    await app.getButton(name).scrollIntoViewIfNeeded();
    await expect(app.getButton(name)).toBeInViewport({ ratio: 0.99 });
  }
  expect(await page.evaluate(findLayoutFaults)).toEqual([]);
});
