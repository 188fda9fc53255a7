import type { SqlConnection } from '@/types/database';
import type { ChangeGroup, ReminderChange } from '@/types/reminder';

import { reconcileAlerts } from '../alerts/reconcile';
import { recordChanges, type AlertStatus } from '../alerts/state';
import type { ServiceContext } from '../context';
import { writeReminderChanges } from '../database/reminder-repository';

export interface Commit {
  status: 'committed';
  /** One group per affected reminder. `undoChanges` reverts them. */
  groups: ChangeGroup[];
  /** Resolves when the scheduler reflects the commit. Never rejects. */
  reconciliation: Promise<AlertStatus>;
}

/**
 * The path of every reminder write: one transaction, the change event, then a reconciliation.
 * `computeChanges` reads the current rows and returns the changes, or the reason for making none.
 * `onCommit` runs between the transaction and the reconciliation.
 */
export async function commitChanges<Refusal extends { status: string } = never>(
  context: ServiceContext,
  computeChanges: (
    connection: SqlConnection,
    now: number,
  ) => Promise<ChangeGroup[] | NoInfer<Refusal>>,
  onCommit?: (changes: ReminderChange[], now: number) => void,
): Promise<Commit | NoInfer<Refusal>> {
  const now = Date.now();
  const outcome = await context.database.write(async (connection) => {
    const groups = await computeChanges(connection, now);
    if (Array.isArray(groups)) await writeReminderChanges(connection, groups.flat());
    return groups;
  });
  if (!Array.isArray(outcome)) return outcome;

  const changes = outcome.flat();
  recordChanges(context.reconciler, changes, now);
  onCommit?.(changes, now);
  context.changedResources.setValue(['reminders']);
  return { status: 'committed', groups: outcome, reconciliation: reconcileAlerts(context) };
}
