import { expect } from '@playwright/test';
import axe from 'axe-core';

import { parseTime } from '../support/records';
import { test } from './app-page';
import { findLayoutFaults } from './layout-checks';
import { emulateDoubleTextSize } from './text-size';

/** Each tour calls `checkScreen` in every state that it passes through. */
const TOURS = {
  async free(app, checkScreen) {
    await checkScreen('active-empty');
    await app.tapTab('Completed');
    await checkScreen('completed-empty');
    await app.tapTab('Active');
    await app.setSchedulerState({ notifications: 'undetermined', exactAlarms: 'denied' });
    await app.tapButtons('New reminder');
    await checkScreen('create');
    await app.tapButtons('Save');
    await checkScreen('create-invalid');
    await app.tapButtons(/^Date/);
    await checkScreen('calendar');
    await app.tapButtons('Cancel', /^Time/);
    await checkScreen('clock');
    await app.tapButtons('Cancel', /^Repeat/);
    await checkScreen('paywall');
    await app.setStoreState({ outcome: 'unavailable' });
    await app.tapButtons(/^Buy/);
    await checkScreen('paywall-unavailable');
    await app.tapButtons('Close');
    await app.getField('Title').fill('Pay rent');
    await app.tapButtons('Tomorrow', 'Save');
    await checkScreen('permission-prompt');
    await app.tapButtons('Continue', 'Not now');
    await checkScreen('inexact-note');
    await app.setSchedulerState({ notifications: 'denied' });
    await app.page.clock.fastForward(10_000);
    await checkScreen('denied-banner');
    await app.tapTab('Categories');
    await checkScreen('categories-empty');
  },

  async lists(app, checkScreen) {
    await loadSamples(app);
    await checkScreen('active');
    await app.tapOption('Health');
    await app.tapCheckbox('Complete Blood pressure tablet');
    await checkScreen('completion-dialog');
    await app.tapButtons('Done and schedule next');
    await checkScreen('undo-toast');
    await app.tapOption('All');
    await app.page.clock.fastForward(10_000);
    await app.startSelection('Return library books');
    await checkScreen('selection');
    await app.tapButtons('Move');
    await checkScreen('move-dialog');
    await app.tapButtons('Cancel', 'Cancel selection');
    await app.page.mouse.move(160, 400);
    await app.page.mouse.wheel(0, 900);
    await checkScreen('active-scrolled');
    await app.tapTab('Completed');
    await checkScreen('completed');
    await app.getRow('Sign the field trip form').tap();
    await checkScreen('edit-completed');
    await app.tapButtons('Cancel', 'Search');
    await checkScreen('search-empty');
    await app.getField('Search reminders').fill('sch');
    await checkScreen('search');
    await app.tapButtons('Back');
    await app.tapTab('Active');
    await app.advanceTo(parseTime('13:00'));
    await checkScreen('notification');
  },

  async pro(app, checkScreen) {
    await loadSamples(app);
    await app.startReminder('Take the evening dose');
    await app.tapButtons('This evening', /^Repeat/);
    await app.tapOption('Weekdays');
    await checkScreen('repeat');
    await app.tapButtons(/^Repeat/, /^Category/, /^Tags/, /^Icon/, /^Color/);
    await app.tapOption('Heart');
    await app.tapOption('Teal');
    await checkScreen('pro-fields');
    await app.tapButtons('Cancel');
    await checkScreen('discard-dialog');
    await app.tapButtons('Discard');
    await app.tapTab('Categories');
    await checkScreen('categories');
    await app.tapButtons('Add category', 'Save');
    await checkScreen('category-dialog');
    await app.tapButtons('Cancel');
    await app.tapTab('Settings');
    await checkScreen('settings');
    await app.tapButtons('Privacy policy');
    await checkScreen('privacy');
    await app.tapButtons('Close');
    await checkScreen('settings-end');
    await app.executeSql('ALTER TABLE reminderTags RENAME TO unreadable');
    await app.tapTab('Reminders');
    await app.tapOption('Work');
    await checkScreen('list-error');
    await app.executeSql('PRAGMA user_version = 99');
    await app.page.reload();
    await expect(app.getButton('Try again')).toBeVisible();
    await checkScreen('database-error');
  },
};

async function loadSamples(app) {
  await app.setPro(true);
  await app.page.evaluate(() => window.devControls.loadSamples());
}

const LAYOUTS = [
  { name: 'phone', viewport: { width: 390, height: 844 } },
  { name: 'small', viewport: { width: 320, height: 640 } },
  { name: 'tablet', viewport: { width: 820, height: 1180 } },
  { name: 'double-text', viewport: { width: 320, height: 640 } },
];

for (const { name, viewport } of LAYOUTS) {
  for (const colorScheme of ['light', 'dark']) {
    test.describe(`${name}, ${colorScheme}`, () => {
      test.use({ viewport, colorScheme });
      for (const [tourName, runTour] of Object.entries(TOURS)) {
        test(`${tourName} screens have no axe violation, small target or overflow`, async ({
          app,
          page,
        }) => {
          test.slow();
          await page.addInitScript(axe.source);
          if (name === 'double-text') await emulateDoubleTextSize(page);
          await app.open();

          await runTour(app, async (screenName) => {
            // Outlasts the row animations.
            await page.waitForTimeout(500);
            await page.screenshot({
              path: `test-results/screens/${name}-${colorScheme}/${screenName}.png`,
            });
            const { violations } = await page.evaluate(() =>
              window.axe.run({ resultTypes: ['violations'] }),
            );
            const summaries = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
            expect
              .soft([...summaries, ...(await page.evaluate(findLayoutFaults))], screenName)
              .toEqual([]);
          });
        });
      }
    });
  }
}
