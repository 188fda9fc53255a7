import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { buildReminders } from '../support/records';
import { AppPage, test } from './app-page';

test('Acceptance check 9: Export and import', async ({ app, page, browser }) => {
  const reminders = buildReminders(5);
  await app.open({ isPro: true, reminders });
  await app.tapTab('Settings');
  const download = page.waitForEvent('download');
  await app.tapButtons(/^Export/);
  const content = readFileSync(await (await download).path());

  // A new browser context has empty storage, like a new installation.
  const reinstalled = new AppPage(await browser.newPage());
  await reinstalled.open();
  await reinstalled.setStoreState({ isOwned: true });
  await reinstalled.tapTab('Settings');
  await reinstalled.tapButtons('Restore purchases');
  await expect(reinstalled.toast).toContainText('Pro is unlocked');
  await reinstalled.importFile(content);

  await expect(reinstalled.toast).toContainText('5 added, 0 updated, 0 unchanged');
  expect(await reinstalled.readReminders()).toEqual(reminders);
  await expect.poll(() => reinstalled.readFireTimes()).toEqual(reminders.map(({ dueAt }) => dueAt));
  await reinstalled.page.close();
});

test('Acceptance check 10: Invalid backup', async ({ app }) => {
  await app.open({ isPro: true, reminders: buildReminders(2) });
  await app.tapTab('Settings');
  await app.importFile(Buffer.from('Milk, eggs, bread'));

  await expect(app.toast).toHaveText('Not a valid backupThe file is cut off or isn’t JSON.');
  expect(await app.readReminders()).toEqual(buildReminders(2));
});
