import { expect } from '@playwright/test';

import { buildReminder, parseTime } from '../support/records';
import { test } from './app-page';

test('Acceptance check 1: Create a one-time reminder', async ({ app, page }) => {
  await app.open();
  await app.startReminder('Pay rent');
  await app.tapButtons(/^Time/);
  await app.enterTime('10', '17');
  await app.tapButtons('Save');
  await expect(app.toast).toHaveText('Alert set for today, 10:17 AM');

  await page.reload();
  await expect(app.rows).toHaveText([/Pay rent.*Today, 10:17 AM/]);
  await app.advanceTo(parseTime('10:16:50'));
  await expect(app.notifications).toHaveCount(0);
  await app.advanceTo(parseTime('10:17'));
  await expect(app.notifications).toHaveText([/Pay rent.*Done.*Snooze/]);
  await expect(app.notifications).toHaveRole('alert');
});

test('Acceptance check 2: Done from the lock screen', async ({ app }) => {
  await app.open({ reminders: [buildReminder('Pay rent', '10:17')] });
  await app.advanceTo(parseTime('10:17'));
  await app.tapButtons('Done');

  await expect(app.notifications).toHaveCount(0);
  await expect(app.rows).toHaveCount(0);
  await app.tapTab('Completed, 1');
  await expect(app.completedRows).toHaveText([/Pay rent/]);
});

test('Acceptance check 3: Snooze', async ({ app }) => {
  await app.open({ reminders: [buildReminder('Pay rent', '10:17')] });
  await app.advanceTo(parseTime('10:17'));
  await app.tapButtons('Snooze');
  await expect(app.rows).toContainText('Snoozed until 10:27 AM');
  await expect(app.getHeading('Overdue, 1')).toBeVisible();

  await app.advanceTo(parseTime('10:26:50'));
  await expect(app.notifications).toHaveCount(0);
  await app.advanceTo(parseTime('10:27:05'));
  await expect(app.notifications).toHaveCount(1);
  expect(await app.readReminders()).toMatchObject([{ dueAt: parseTime('10:17') }]);
});

test('tapping a notification opens Edit for its reminder', async ({ app }) => {
  await app.open({
    reminders: ['Alpha', 'Beta', 'Gamma'].map((title) => buildReminder(title, '10:17')),
  });
  await app.advanceTo(parseTime('10:17'));
  await app.notifications.getByText('Beta').tap();

  await expect(app.getField('Title')).toHaveValue('Beta');
});

test('only the first save explains and requests the permissions', async ({ app }) => {
  await app.open();
  await app.setSchedulerState({ notifications: 'undetermined', exactAlarms: 'denied' });
  await app.startReminder('First');
  await app.tapButtons('Save', 'Continue');
  await expect(app.getDialog('Allow exact alarms')).toBeVisible();
  await app.tapButtons('Not now');

  await app.startReminder('Second');
  await app.tapButtons('Save');
  await expect(app.toast).toContainText('Alerts may be late');
  await expect(app.banner).toContainText('Alerts may be late');
  await app.tapButtons('Open settings');
  await expect(app.banner).toBeHidden();
});

for (const [state, message] of [
  [{ notifications: 'denied' }, 'Notifications are off, so you won’t get alerts.'],
  [{ isRejecting: true }, 'Your phone refused to set some alerts.'],
]) {
  test(`with ${JSON.stringify(state)} the reminder is saved and the cause is shown`, async ({
    app,
  }) => {
    await app.open();
    await app.setSchedulerState(state);
    await app.startReminder('Pay rent');
    await app.tapButtons('Save');

    await expect(app.toast).toHaveText(`Reminder saved${message}`);
    await expect(app.banner).toContainText(message);
    await expect(app.rows).toHaveCount(1);
  });
}
