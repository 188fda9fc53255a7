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

test('one Undo restores two swiped-away reminders with their ids, tags and alerts', async ({
  app,
  page,
}) => {
  await app.open({
    reminders: buildReminders(2),
    tags: [{ id: 'tag', name: 'home' }],
    reminderTags: [{ reminderId: 'Item-1', tagId: 'tag' }],
  });
  await app.dragByTouch(app.getRow('Item 1'), -130, 0, () =>
    expect(page.getByText('Delete')).toBeVisible(),
  );
  await expect(app.toast).toContainText('“Item 1” deleted');
  await expect(app.rows).toHaveCount(1);
  await app.dragByTouch(app.getRow('Item 2'), -130, 0);
  await expect(app.toast).toContainText('2 reminders deleted');
  await app.tapButtons('Undo');

  await expect.poll(() => app.readFireTimes()).toEqual([parseTime('11:00'), parseTime('12:00')]);
  await expect(app.getRow('Item 1')).toBeInViewport({ ratio: 1 });
  await expect(app.getRow('Item 2')).toBeInViewport({ ratio: 1 });
  const { reminders, reminderTags } = await page.evaluate(() => window.devControls.readRecords());
  expect(reminders).toEqual(expect.arrayContaining(buildReminders(2)));
  expect(reminderTags).toHaveLength(1);
});

test('swipe right equals the checkbox', async ({ app }) => {
  await app.open({ reminders: [buildReminder('Overdue one', '09:00'), buildReminder('Future')] });
  await app.dragByTouch(app.getRow('Future'), 130, 0);
  await expect(app.toast).toContainText('“Future” completed');
  await expect(app.rows).toHaveCount(1);

  await app.dragByTouch(app.getRow('Overdue one'), 130, 0);
  await expect(app.getDialog().getByRole('button')).toHaveText([/./, 'Mark done', 'Reschedule…']);
  await app.tapButtons('Cancel');
  await expect(app.rows).toBeInViewport({ ratio: 1 });
});

test('a short swipe does nothing, and a mostly vertical drag scrolls', async ({ app, page }) => {
  await app.open({ reminders: buildReminders(20) });
  await app.dragByTouch(app.getRow('Item 2'), -50, 0);
  await app.dragByTouch(app.getRow('Item 5'), -40, -200);

  await expect
    .poll(() => page.getByTestId('reminder-list').evaluate(({ scrollTop }) => scrollTop))
    .toBeGreaterThan(100);
  await expect(app.getDialog()).toBeHidden();
  expect(await app.readReminders()).toEqual(buildReminders(20));
});

test('a mouse swipe deletes without also opening Edit', async ({ app, page }) => {
  await app.open({ reminders: buildReminders(1) });
  const { x, y } = await app.getCenter(app.getRow('Item 1'));
  await page.mouse.down();
  await page.mouse.move(x - 130, y, { steps: 10 });
  await page.mouse.up();

  await expect(app.rows).toHaveCount(0);
  await expect(app.getDialog()).toBeHidden();
});

for (const [verb, buttonNames, expectedSeries] of [
  ['completed', ['Complete'], { status: 'active', dueAt: parseTime('01-08 08:00') }],
  [
    'rescheduled',
    ['Reschedule', 'January 20, 2027', 'OK', 'OK'],
    { dueAt: parseTime('01-20 11:00') },
  ],
  ['moved', ['Move', 'Work'], { categoryId: 'Work' }],
  ['deleted', ['Delete'], undefined],
]) {
  test(`select all covers unloaded pages, and one Undo reverts what was ${verb}`, async ({
    app,
  }) => {
    const reminders = [
      buildReminder('Dose', '08:00', { repeatRule: DAILY }),
      ...buildReminders(99),
    ];
    await app.open({ reminders, categories: [buildCategory('Work')] });
    await app.startSelection('Dose');
    await app.tapCheckbox('Select Item 1');
    await expect(app.getHeading('2 selected')).toBeVisible();
    await app.tapButtons('Select all', ...buttonNames);

    await expect(app.toast).toContainText(`100 reminders ${verb}`);
    expect((await app.readReminders())[0]).toEqual(
      expectedSeries && expect.objectContaining(expectedSeries),
    );
    await app.tapButtons('Undo');
    const expectedRecords = reminders.map((reminder) => ({
      ...reminder,
      updatedAt: expect.any(Number),
    }));
    await expect
      .poll(async () => (await app.readReminders()).sort((a, b) => a.dueAt - b.dueAt))
      .toEqual(expectedRecords);
  });
}

test('Completed has swipe to delete and selection', async ({ app }) => {
  await app.open({ reminders: buildReminders(3, { completedAt: NOW }) });
  await app.tapTab('Completed');
  await app.dragByTouch(app.getRow('Item 1'), -130, 0);
  await expect(app.completedRows).toHaveCount(2);
  await app.startSelection('Item 2');
  await app.tapButtons('Select all', 'Reopen');

  await app.tapTab('Active, 2');
  await expect(app.rows).toHaveCount(2);
});
