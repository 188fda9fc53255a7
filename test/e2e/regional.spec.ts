import { expect } from '@playwright/test';

import { buildReminder, DAILY } from '../support/records';
import { test } from './app-page';

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('20 April 09:00 is stored as 16:00 UTC and shown as 20 April', async ({ app }) => {
    await app.open();
    await app.startReminder('Taxes');
    await app.tapButtons(
      /^Date/,
      'Next month',
      'Next month',
      'Next month',
      'April 20, 2027',
      'OK',
      /^Time/,
    );
    await app.enterTime('9', '00', 'AM');
    await app.tapButtons('Save');
    await app.getRow('Taxes').tap();

    await expect(app.getButton('Date, Tue, Apr 20')).toBeVisible();
    expect(await app.readReminders()).toMatchObject([{ dueAt: Date.parse('2027-04-20T16:00Z') }]);
  });
});

test('en-US with the 24-hour setting shows 14:30 in the list and the picker', async ({ app }) => {
  await app.open();
  await app.setRegionalSettings({ uses24HourClock: true });
  await app.startReminder('Meeting');
  await app.tapButtons(/^Time/);
  await app.enterTime('14', '30');
  await app.tapButtons('Time, 14:30');
  await expect(app.getField('Hour')).toHaveValue('14');
  await app.tapButtons('OK', 'Save');

  await expect(app.rows).toContainText('Today, 14:30');
});

test('a daily 21:00 from Phoenix alerts at 23:00 in New York and shows both times', async ({
  app,
}) => {
  const dueAt = Date.parse('2027-01-07T21:00-07:00');
  await app.open({
    reminders: [buildReminder('Dose', dueAt, { timezone: 'America/Phoenix', repeatRule: DAILY })],
  });
  await app.setRegionalSettings({ timezone: 'America/New_York' });

  await expect(app.rows).toHaveText([/Today, 11:00 PM.*9:00 PM in Phoenix/]);
  await app.advanceTo(Date.parse('2027-01-07T23:00-05:00'));
  await expect(app.notifications).toContainText('11:00 PM');
});
