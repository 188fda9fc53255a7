import { exportBackup } from '@/services/backup/export';
import { importBackup } from '@/services/backup/import';
import { saveCategory } from '@/services/categories';
import { handleForeground } from '@/services/lifecycle';
import { restorePurchases } from '@/services/pro';
import { completeReminders, deleteReminders } from '@/services/reminders/commands';
import { reopenReminders } from '@/services/reminders/reopen';
import { saveReminder } from '@/services/reminders/save';
import { undoChanges } from '@/services/reminders/undo';
import { loadSettings } from '@/services/settings';

import { FAKE_TOKEN } from '../fakes/billing';
import {
  buildCategory,
  buildReminder,
  buildReminders,
  DAILY,
  NOW,
  parseTime,
} from '../support/records';
import { createTestServices, readFireTimes, readReminders } from '../support/services';

const FIELDS = { title: 'New', dueAt: parseTime('11:00') };
const LIMIT_REFUSAL = { status: 'proRequired', feature: 'reminderLimit' };

test('the free limit is 25 active reminders, also for concurrent saves and for unticking', async () => {
  const reminders = [...buildReminders(24), buildReminder('Done', '09:00', { completedAt: NOW })];
  const context = await createTestServices({ isPro: false, reminders });

  const results = await Promise.all([1, 2].map(() => saveReminder(context, { fields: FIELDS })));

  expect(results).toMatchObject([{ status: 'committed' }, LIMIT_REFUSAL]);
  expect(await reopenReminders(context, ['Done'])).toEqual(LIMIT_REFUSAL);
});

test.each([
  [{ repeat: DAILY }, 'repeat'],
  [{ tagNames: ['home'] }, 'tags'],
  [{ icon: 'heart' }, 'style'],
  [{ color: '#2F7FDB' }, 'style'],
])('a free user cannot save %j', async (fields, feature) => {
  const context = await createTestServices({ isPro: false });

  expect(await saveReminder(context, { fields: { ...FIELDS, ...fields } })).toEqual({
    status: 'proRequired',
    feature,
  });
});

test.each([exportBackup, importBackup])('%p needs Pro', async (service) => {
  expect(await service(await createTestServices({ isPro: false }))).toEqual({
    status: 'proRequired',
    feature: 'backup',
  });
});

describe('after a Pro lapse', () => {
  test('data over the limits stays editable, and only new items are blocked', async () => {
    const categories = ['A', 'B', 'C', 'D'].map((name) => buildCategory(name));
    const context = await createTestServices({
      isPro: false,
      reminders: buildReminders(30),
      categories,
    });

    expect(await saveReminder(context, { fields: FIELDS })).toEqual(LIMIT_REFUSAL);
    expect(await saveCategory(context, { name: 'E', color: '#000000' })).toMatchObject({
      feature: 'categoryLimit',
    });
    expect(await saveCategory(context, { id: 'A', name: 'E', color: '#000000' })).toMatchObject({
      status: 'committed',
    });
    expect(await saveReminder(context, { id: 'Item-1', fields: { title: 'B' } })).toMatchObject({
      status: 'committed',
    });
    await undoChanges(context, (await deleteReminders(context, ['Item-2'])).groups);
    expect(await readReminders(context)).toHaveLength(30);
  });

  test('a repeat keeps alerting, and an edit drops its rule only after a confirmation', async () => {
    const context = await createTestServices({
      isPro: false,
      reminders: [buildReminder('A', '11:00', { repeatRule: DAILY, icon: 'heart' })],
    });
    await (
      await completeReminders(context, ['A'])
    ).reconciliation;
    expect(await readFireTimes(context)).toHaveLength(24);

    const request = { id: 'A', fields: { title: 'B' } };
    expect(await saveReminder(context, request)).toEqual({
      status: 'needsConfirmation',
      confirmation: 'dropRepeat',
    });
    await saveReminder(context, { ...request, confirmations: ['dropRepeat'] });
    expect((await readReminders(context))[0]).toMatchObject({
      title: 'B',
      repeatRule: null,
      icon: 'heart',
    });
  });
});

test('only a Restore that finds no purchase removes Pro', async () => {
  const context = await createTestServices();
  expect(context.tokenStore.saveToken).toHaveBeenCalledWith(FAKE_TOKEN);

  context.billing.state.setValue({ outcome: 'unavailable', isOwned: false });
  await restorePurchases(context);
  context.billing.state.setValue({ outcome: 'purchased', isOwned: false });
  await handleForeground(context);
  expect((await loadSettings(context)).isPro).toBe(true);

  await restorePurchases(context);
  expect((await loadSettings(context)).isPro).toBe(false);
  expect(context.tokenStore.deleteToken).toHaveBeenCalledTimes(1);
});

test('a purchase made while the app was closed unlocks Pro on foreground', async () => {
  const context = await createTestServices({ isPro: false });
  context.billing.state.setValue({ outcome: 'purchased', isOwned: true });
  await handleForeground(context);

  expect((await loadSettings(context)).isPro).toBe(true);
});
