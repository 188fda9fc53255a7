import { expect } from '@playwright/test';

import { buildReminders } from '../support/records';
import { test } from './app-page';

/** Runs in a page. Optionally damages the SQLite header, and returns a hash of each stored file. */
async function hashStoredFiles(shouldDamage) {
  const hashes = [];
  const directory = await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle('expo-sqlite');
  for await (const handle of directory.values()) {
    const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
    const position = new TextDecoder('latin1').decode(bytes).indexOf('SQLite format 3');
    if (shouldDamage && position >= 0) {
      const stream = await handle.createWritable();
      await stream.write(bytes.fill(88, position, position + 100));
      await stream.close();
    }
    hashes.push(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).join());
  }
  return hashes.sort();
}

test('a damaged database gives an error screen and is left unchanged', async ({ app, page }) => {
  await app.open({ reminders: buildReminders(2) });
  await page.route('/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.goto('/blank');
  let damagedHashes;
  await expect(async () => (damagedHashes = await page.evaluate(hashStoredFiles, true))).toPass();

  await page.goto('/');
  await app.tapButtons('Try again');

  await expect(app.getHeading('Couldn’t open your reminders')).toBeVisible();
  expect(await page.evaluate(hashStoredFiles, false)).toEqual(damagedHashes);
});

test('a link to a missing reminder says so and closes to the list', async ({ app, page }) => {
  await page.goto('/reminder/missing');
  await expect(app.getDialog()).toContainText('This reminder no longer exists.');
  await app.tapButtons('Close');

  await expect(app.getHeading('No reminders yet')).toBeVisible();
});

test('a second tab gets a message, and starts when the first one closes', async ({
  app,
  page,
  context,
}) => {
  await app.open({ reminders: buildReminders(1) });
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByRole('alert')).toContainText('already open in another tab');

  await page.close();
  await expect(secondPage.getByTestId('reminder-row')).toHaveCount(1);
});

test('the dev panel shows on a wide window only, and drives the stand-ins', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(page.getByRole('complementary')).toBeHidden();
  await page.setViewportSize({ width: 1280, height: 844 });
  await app.tapButtons('Load sample data', 'Fire next alert');
  await expect(app.notifications).toContainText('Blood pressure tablet');

  await page.getByLabel('Deny notifications').check();
  await expect(app.banner).toContainText('Notifications are off');
  await page.screenshot({ path: 'test-results/screens/dev-panel.png' });
});
