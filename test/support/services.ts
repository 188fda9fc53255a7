import { mergeBackup } from '@/services/backup/import';
import { selectAllReminders } from '@/services/database/reminder-repository';
import { startServices } from '@/services/lifecycle';

import { createTestDependencies } from './dependencies';
import { buildBackup, NOW } from './records';

/** Starts the services on fakes and real SQLite, with the clock frozen at `NOW`. */
export async function createTestServices({ isPro = true, dependencies = {}, ...records } = {}) {
  jest.useFakeTimers({ now: NOW });
  const context = startServices(createTestDependencies(dependencies));
  if (isPro) await context.billing.buy();
  await (
    await mergeBackup(context, buildBackup(records))
  ).reconciliation;
  return context;
}

export function readReminders(context) {
  return context.database.read(selectAllReminders);
}

export async function readFireTimes(context) {
  const { pending } = await context.scheduler.listScheduled();
  return pending.filter(({ reminderId }) => reminderId !== null).map(({ fireTime }) => fireTime);
}

/** Makes every later `operation` on `table` fail inside SQLite. */
export function injectWriteFailure(context, operation, table) {
  const sql = `CREATE TRIGGER failure BEFORE ${operation} ON ${table} BEGIN SELECT RAISE(FAIL, 'injected failure'); END`;
  return context.database.write((connection) => connection.executeScript(sql));
}
