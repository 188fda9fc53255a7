import { startServices } from '@/services/lifecycle';
import { listReminders } from '@/services/reminders/queries';
import { saveReminder } from '@/services/reminders/save';

import { createTestDependencies } from '../support/dependencies';

test('a saved reminder is scheduled, and Done on its alert completes it', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-07T10:15+01:00') });
  const context = startServices(createTestDependencies());
  const dueAt = Date.parse('2027-01-07T10:17+01:00');

  const commit = await saveReminder(context, {
    fields: { title: ' Pay rent ', dueAt },
  });
  const { acceptedAlerts } = await commit.reconciliation;
  expect(acceptedAlerts).toMatchObject([{ title: 'Pay rent', fireTime: dueAt }]);

  jest.setSystemTime(dueAt);
  await context.scheduler.fireDueAlerts();
  await context.scheduler.emitEvent('done', acceptedAlerts[0]);

  const completed = await listReminders(context, { status: 'completed' }, { offset: 0, limit: 10 });
  expect(completed).toMatchObject([{ title: 'Pay rent', completedAt: dueAt }]);
  expect(await context.scheduler.listScheduled()).toEqual({ pending: [], displayed: [] });
});
