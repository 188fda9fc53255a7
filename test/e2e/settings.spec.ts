import { expect } from '@playwright/test';

import { test } from './app-page';

const EXPECTED_DARK_BACKGROUND = 'rgb(16, 19, 28)';

test('Acceptance check 12: Dark theme', async ({ app, page }) => {
  await app.open();
  await app.tapTab('Settings');
  await app.tapOption('Light');
  await expect(page.getByRole('main').locator('..')).toHaveCSS(
    'background-color',
    'rgb(255, 251, 254)',
  );
  await app.tapOption('Dark');

  for (const name of ['Settings', 'Categories', 'Reminders']) {
    await app.tapTab(name);
    await expect(page.getByRole('main').locator('..')).toHaveCSS(
      'background-color',
      EXPECTED_DARK_BACKGROUND,
    );
  }
  await app.tapButtons('New reminder', /^Date/);
  await expect(app.getDialog('Choose a date')).toHaveCSS(
    'background-color',
    EXPECTED_DARK_BACKGROUND,
  );
  await app.tapButtons('Cancel', /^Time/);
  await expect(app.getDialog('Choose a time')).toHaveCSS(
    'background-color',
    EXPECTED_DARK_BACKGROUND,
  );
});

test('the snooze length is validated, and settings persist', async ({ app, page }) => {
  const sharingSwitch = page.getByRole('switch', { name: 'This version sends nothing' });
  await app.open();
  await app.tapTab('Settings');
  await app.tapButtons('Snooze length, 10 minutes');
  await app.getField('Snooze minutes').fill('121');
  await app.tapButtons('Save');
  await expect(page.getByRole('alert')).toHaveText('Use a whole number from 1 to 120');
  await app.getField('Snooze minutes').fill('5');
  await app.tapButtons('Save');
  await sharingSwitch.tap();
  await expect(sharingSwitch).not.toBeChecked();

  await page.reload();
  await expect(app.getButton('Snooze length, 5 minutes')).toBeVisible();
  await expect(sharingSwitch).not.toBeChecked();
  await expect(page.getByText('Material You')).toBeHidden();
});

test('the app works offline and makes no request, with performance sharing on', async ({
  app,
  context,
}) => {
  await app.open();
  await context.setOffline(true);
  const requestedUrls = [];
  context.on('request', (request) => requestedUrls.push(request.url()));
  await app.startReminder('Private');
  await app.tapButtons('Save');
  await app.tapCheckbox('Complete Private');

  await expect(app.rows).toHaveCount(0);
  expect(requestedUrls).toEqual([]);
});
