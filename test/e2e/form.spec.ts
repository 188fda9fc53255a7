import { expect } from '@playwright/test';

import { buildReminder, MONTHLY, parseTime } from '../support/records';
import { test } from './app-page';

test('a reminder for tomorrow 09:00 takes three taps', async ({ app, page }) => {
  await app.open();
  await app.tapButtons('New reminder');
  await expect(app.getField('Title')).toBeFocused();
  await page.keyboard.type('Pay rent');
  await app.tapButtons('Tomorrow', 'Save');

  await expect(app.toast).toHaveText('Alert set for tomorrow, 9:00 AM');
  expect(await app.readFireTimes()).toEqual([parseTime('01-08 09:00')]);
});

test('at 23:50 the proposed time is 01:00 the next day, with no question', async ({ app }) => {
  await app.open({ now: parseTime('23:50') });
  await app.startReminder('Late');
  await app.tapButtons('Save');

  await expect(app.rows).toContainText('Tomorrow, 1:00 AM');
});

test('an empty or over-long title gets a message and loses nothing', async ({ app, page }) => {
  await app.open();
  await app.startReminder('  ');
  await app.getField('Notes').fill('Kept');
  await app.tapButtons('Save');
  await expect(page.getByRole('alert')).toHaveText('Title can’t be empty');
  await app.getField('Title').fill('x'.repeat(121));
  await app.tapButtons('Save');
  await expect(page.getByRole('alert')).toHaveText('Title can be up to 120 characters');

  await app.getField('Title').fill('😀'.repeat(120));
  await app.tapButtons('Save');
  await expect(app.rows).toContainText('Kept');
});

test('a past time asks first, then saves as overdue with no alert', async ({ app }) => {
  await app.open();
  await app.startReminder('Past');
  await app.tapButtons(/^Time/, '9 o’clock', '30 minutes', 'OK', 'Save');
  await expect(app.getDialog('Set for the past?')).toBeVisible();
  await app.tapButtons('Cancel');
  expect(await app.readReminders()).toEqual([]);

  await app.tapButtons('Save', 'Set anyway');
  await expect(app.rows).toContainText('45 min overdue');
  await expect(app.toast).toContainText('it has no alert');
  expect(await app.readFireTimes()).toEqual([]);
});

test('a double tap on Save saves once and reaches nothing behind the form', async ({
  app,
  page,
}) => {
  await app.open({
    reminders: Array.from({ length: 9 }, (_, index) => buildReminder(`Row ${index}`)),
  });
  await app.startReminder('Once');
  await app.doubleTap(app.getButton('Save'));

  await expect(page.getByRole('tab', { name: 'Active, 10' })).toBeVisible();
  expect((await app.readReminders()).map(({ status }) => status)).toEqual(Array(10).fill('active'));
});

test('a cancelled picker changes nothing, and a changed form asks before closing', async ({
  app,
}) => {
  await app.open({ reminders: [buildReminder('Original')] });
  await app.getRow('Original').tap();
  await app.tapButtons(/^Date/, 'January 20, 2027', 'Cancel', 'Cancel');
  await app.getRow('Original').tap();
  await app.getField('Title').fill('Changed');
  await app.tapButtons('Cancel', 'Keep editing');
  await expect(app.getField('Title')).toHaveValue('Changed');
  await app.tapButtons('Cancel', 'Discard');

  await expect(app.getRow('Original')).toContainText('Today, 11:00 AM');
});

test('Delete in Edit closes the form and offers Undo', async ({ app }) => {
  await app.open({ reminders: [buildReminder('Mistake')] });
  await app.getRow('Mistake').tap();
  await app.tapButtons('Delete');
  await expect(app.rows).toHaveCount(0);
  await app.tapButtons('Undo');

  await expect(app.rows).toHaveCount(1);
});

test('saving an open form does not overwrite Done from the notification', async ({ app }) => {
  await app.open({ reminders: [buildReminder('Old title', '10:17')] });
  await app.getRow('Old title').tap();
  await app.getField('Title').fill('New title');
  await app.advanceTo(parseTime('10:17'));
  await app.tapButtons('Done', 'Save');

  await expect(app.toast).toContainText('It’s completed');
  expect(await app.readReminders()).toMatchObject([{ title: 'New title', status: 'completed' }]);
});

test('editing only the time of a clamped monthly reminder keeps the 31st', async ({ app }) => {
  await app.open({
    isPro: true,
    reminders: [
      buildReminder('Rent', '02-28 09:00', { repeatRule: { ...MONTHLY, anchorDay: 31 } }),
    ],
  });
  await app.getRow('Rent').tap();
  await app.tapButtons(/^Time/);
  await app.enterTime('6', '00', 'PM');
  await app.tapButtons('Save');
  await expect(app.rows).toContainText('Feb 28, 6:00 PM');
  await app.tapCheckbox('Complete Rent');

  await expect(app.rows).toContainText('Mar 31, 6:00 PM');
});

test('a failed write says so and keeps the draft', async ({ app }) => {
  await app.open();
  await app.executeSql(
    "CREATE TRIGGER failure BEFORE INSERT ON reminders BEGIN SELECT RAISE(FAIL, 'full'); END",
  );
  await app.startReminder('Pay rent');
  await app.tapButtons('Save');
  await expect(app.getDialog('New reminder')).toContainText('Couldn’t save. Nothing was changed.');

  await app.executeSql('DROP TRIGGER failure');
  await app.tapButtons('Save');
  await expect(app.rows).toHaveText([/Pay rent/]);
});

test('a reminder can be created and completed by keyboard', async ({ app, page }) => {
  async function activateByKeyboard(locator, key) {
    await locator.waitFor();
    for (
      let count = 0;
      count < 40 && !(await locator.evaluate((element) => element.matches(':focus')));
      count++
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(locator).toBeFocused();
    await page.keyboard.press(key);
  }

  await app.open();
  await activateByKeyboard(app.getButton('New reminder'), 'Enter');
  await expect(app.getField('Title')).toBeFocused();
  await page.keyboard.type('Typed');
  await activateByKeyboard(app.getButton(/^Date/), 'Enter');
  await expect(app.getDialog('Choose a date')).toBeVisible();
  await page.keyboard.press('Escape');
  await activateByKeyboard(app.getButton('Save'), 'Enter');
  await activateByKeyboard(page.getByRole('checkbox', { name: 'Complete Typed' }), 'Space');

  await expect(app.toast).toContainText('“Typed” completed');
});
