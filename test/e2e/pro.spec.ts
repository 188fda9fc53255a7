import { expect } from '@playwright/test';

import {
  buildCategory,
  buildReminder,
  buildReminders,
  DAILY,
  NOW,
  parseTime,
} from '../support/records';
import { test } from './app-page';

test('Acceptance check 5: Free reminder limit', async ({ app }) => {
  await app.open({ reminders: buildReminders(25) });
  await app.startReminder('One too many');
  await app.tapButtons('Save');
  await expect(app.paywall).toContainText('25 active reminders');
  expect(await app.readReminders()).toHaveLength(25);

  await app.tapButtons('Buy for $4.99');
  await expect(app.getField('Title')).toHaveValue('One too many');
  await app.tapButtons('Save');
  await expect(app.getRow('One too many')).toBeVisible();
});

test('Acceptance check 6: Free category limit', async ({ app }) => {
  await app.open({ categories: ['A', 'B', 'C'].map((name) => buildCategory(name)) });
  await app.tapTab('Categories');
  await app.tapButtons('Add category');

  await expect(app.paywall).toContainText('3 categories');
});

test('Acceptance check 11: Search', async ({ app, page }) => {
  await app.open({
    isPro: true,
    reminders: [
      buildReminder('Unrelated'),
      buildReminder('Old schedule', '09:00', { completedAt: NOW }),
    ],
  });
  await app.startReminder('Sign the form');
  await app.tapButtons(/^Tags/);
  await app.getField('Tags, separated by commas').fill('school, urgent');
  await app.tapButtons('Save', 'Search');
  await app.getField('Search reminders').fill('sch');

  await expect(page.getByRole('main')).toHaveText(/Active.*Sign the form.*Completed.*Old schedule/);
  await expect(app.getRow('Unrelated')).toBeHidden();
  await app.getField('Search reminders').fill('zzz');
  await expect(app.getHeading('No matches')).toBeVisible();
});

test('each Pro feature opens the Paywall for a free user', async ({ app }) => {
  async function expectPaywallFrom(...names) {
    for (const name of names) {
      await app.tapButtons(name);
      await expect(app.paywall).toContainText('part of Pro');
      await app.tapButtons('Close');
    }
  }

  await app.open();
  await app.tapButtons('New reminder');
  await expectPaywallFrom(/^Repeat/, /^Tags/, /^Icon/, /^Color/);
  await app.tapButtons('Cancel');
  await expectPaywallFrom('Search');
  await app.tapTab('Settings');
  await expectPaywallFrom(/^Export/, /^Import/);
});

test('the Paywall handles a cancelled, an unavailable and a pending purchase', async ({
  app,
  page,
}) => {
  await app.open();
  await app.setStoreState({ outcome: 'cancelled' });
  await app.tapButtons('Search', /^Buy/);
  await expect(app.paywall).toBeHidden();

  await app.setStoreState({ outcome: 'unavailable' });
  await app.tapButtons('Search', 'Restore purchases');
  await expect(app.paywall).toContainText('Store unavailable, try again');

  await app.setStoreState({ outcome: 'pending' });
  await app.tapButtons(/^Buy/);
  await expect(app.paywall).toContainText('Your payment is pending');
  await page.evaluate(() => window.devControls.billing.completePurchase());
  await expect(app.toast).toContainText('Pro is unlocked');
  await expect(app.paywall).toBeHidden();
});

test('the Pro fields are validated and saved, and weekdays move the date', async ({
  app,
  page,
}) => {
  await app.open({ isPro: true });
  await app.startReminder('Gym');
  await app.tapButtons(/^Repeat/);
  await app.tapOption('Daily');
  await app.getField('Interval in days').fill('100');
  await app.tapButtons('Save');
  await expect(page.getByRole('alert')).toHaveText('Use a whole number from 1 to 99');

  await app.tapOption('Weekdays');
  for (const day of ['Tuesday', 'Wednesday', 'Thursday', 'Friday']) await app.tapCheckbox(day);
  await expect(app.getButton('Date, Mon, Jan 11')).toBeVisible();
  await app.tapCheckbox('Saturday');
  await app.tapButtons(/^Icon/, /^Color/);
  await app.tapOption('Exercise');
  await app.tapOption('Teal');
  await app.tapButtons('Save');

  await expect(app.rows).toHaveCount(1);
  expect(await app.readReminders()).toMatchObject([
    {
      dueAt: parseTime('01-09 11:00'),
      repeatRule: { weekdays: [1, 6] },
      icon: 'activity',
      color: '#0E9494',
    },
  ]);
});

test('after a Pro lapse, editing a repeat asks before dropping its rule', async ({ app }) => {
  await app.open({ reminders: [buildReminder('Dose', '11:00', { repeatRule: DAILY })] });
  await app.getRow('Dose').tap();
  await app.getField('Title').fill('Last dose');
  await app.tapButtons('Save', 'Save as one-time');

  await expect(app.getRow('Last dose')).toBeVisible();
  expect(await app.readReminders()).toMatchObject([{ repeatRule: null }]);
});
