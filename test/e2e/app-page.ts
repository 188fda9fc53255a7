import { expect, test as baseTest } from '@playwright/test';

import { buildBackup, NOW } from '../support/records';

/** Drives the dev entry by touch, on a clock that starts at `NOW` and keeps running. */
export class AppPage {
  constructor(page) {
    this.page = page;
    this.rows = page.getByTestId('reminder-row');
    this.completedRows = page.getByTestId('completed-row');
    this.toast = page.getByTestId('toast');
    this.banner = page.getByTestId('alert-banner');
    this.notifications = page.getByTestId('notification');
    this.paywall = this.getDialog('Punctual Pro');
  }

  async open({ now = NOW, isPro = false, ...records } = {}) {
    await this.page.clock.install({ time: now });
    await this.page.goto('/');
    await expect(this.page.getByText('No reminders yet')).toBeVisible();
    await this.page.evaluate(
      (backup) => window.devControls.loadRecords(backup),
      buildBackup(records),
    );
    if (isPro) await this.setPro(true);
  }

  setPro(isPro) {
    return this.page.evaluate((value) => window.devControls.setPro(value), isPro);
  }

  setStoreState(state) {
    return this.page.evaluate(
      (value) =>
        window.devControls.billing.state.setValue({
          outcome: 'purchased',
          isOwned: false,
          ...value,
        }),
      state,
    );
  }

  /** Changes the scheduler's state, then returns the app to the foreground. */
  setSchedulerState({ isRejecting = false, ...permissions }) {
    return this.page.evaluate(
      (state) => {
        window.devControls.scheduler.setPermissions(state.permissions);
        window.devControls.scheduler.updateState({ isRejecting: state.isRejecting });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      { isRejecting, permissions },
    );
  }

  setRegionalSettings(fields) {
    return this.page.evaluate((value) => window.devControls.setRegionalSettings(value), fields);
  }

  executeSql(sql) {
    return this.page.evaluate(
      (script) =>
        window.devControls.services.database.write((connection) =>
          connection.executeScript(script),
        ),
      sql,
    );
  }

  async readReminders() {
    return (await this.page.evaluate(() => window.devControls.readRecords())).reminders;
  }

  async readFireTimes() {
    const { pending } = await this.page.evaluate(() =>
      window.devControls.scheduler.listScheduled(),
    );
    return pending.map(({ fireTime }) => fireTime);
  }

  async advanceTo(instant) {
    await this.page.clock.fastForward(instant - (await this.page.evaluate(() => Date.now())));
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getDialog(name) {
    return this.page.getByRole('dialog', { name });
  }

  getRow(title) {
    return this.page
      .getByTestId(/-row$/)
      .getByRole('button')
      .filter({ has: this.page.getByText(title, { exact: true }) });
  }

  getHeading(name) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  async tapButtons(...names) {
    for (const name of names) await this.getButton(name).tap();
  }

  tapTab(name) {
    return this.page.getByRole('tab', { name }).tap();
  }

  tapOption(name) {
    return this.page.getByRole('radio', { name, exact: true }).tap();
  }

  tapCheckbox(name) {
    return this.page.getByRole('checkbox', { name, exact: true }).tap();
  }

  async startReminder(title) {
    await this.tapButtons('New reminder');
    await this.getField('Title').fill(title);
  }

  async enterTime(hour, minute, period) {
    if (period) await this.tapOption(period);
    await this.getField('Hour').fill(hour);
    await this.getField('Minute').fill(minute);
    await this.tapButtons('OK');
  }

  async importFile(buffer) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.tapButtons(/^Import/);
    await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'text/plain', buffer });
  }

  async getCenter(locator) {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** The page's clock is paused so that exactly 200 ms pass between the taps on any machine. */
  async doubleTap(locator) {
    const { clock, touchscreen } = this.page;
    const { x, y } = await this.getCenter(locator);
    await clock.pauseAt((await this.page.evaluate(() => Date.now())) + 5000);
    await touchscreen.tap(x, y);
    await this.readReminders();
    await clock.runFor(200);
    await touchscreen.tap(x, y);
    await clock.resume();
  }

  /** Sends real touch events. `whileHeld` runs before the finger lifts. */
  async dragByTouch(locator, deltaX, deltaY, whileHeld) {
    const { x, y } = await this.getCenter(locator);
    const session = await this.page.context().newCDPSession(this.page);
    const stepCount = deltaX || deltaY ? 10 : 0;
    for (let step = 0; step <= stepCount; step++) {
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: x + (deltaX * step) / 10, y: y + (deltaY * step) / 10 }],
      });
    }
    // A finger that lifts while moving starts a fling, during which Chromium ignores the next tap.
    await this.page.waitForTimeout(150);
    await whileHeld?.();
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  startSelection(title) {
    return this.dragByTouch(this.getRow(title), 0, 0, () =>
      expect(this.getHeading('1 selected')).toBeVisible(),
    );
  }
}

/** Fails a test that logs a console error or throws in the page. */
export const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    const errors = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', (error) => errors.push(error.message));
    await runTest(new AppPage(page));
    expect(errors).toEqual([]);
  },
});
