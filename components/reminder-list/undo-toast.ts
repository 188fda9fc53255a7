import { openPaywall } from '@/hooks/use-pro-gate';
import { readClock, type ServiceContext } from '@/services/context';
import type { Commit } from '@/services/reminders/commit';
import { undoChanges } from '@/services/reminders/undo';
import type { ProRequired } from '@/types/billing';
import type { ChangeGroup } from '@/types/reminder';
import { formatDateTime } from '@/utils/date-format';
import { formatCount, quoteText } from '@/utils/text';

import { getVisibleToast, presentToast, reportFailure, type ToastContent } from '../ui/toast';

type ActionVerb = 'completed' | 'reopened' | 'deleted' | 'rescheduled' | 'moved';

interface UndoToast extends ToastContent {
  verb?: ActionVerb;
  groups?: ChangeGroup[];
}

function describeAction(
  services: ServiceContext,
  verb: ActionVerb,
  groups: ChangeGroup[],
): ToastContent {
  const { before, after } = groups[0]?.[0] ?? {};
  if (groups.length > 1 || !before)
    return { message: `${formatCount(groups.length, 'reminder')} ${verb}` };
  const hasMoved = after && after.dueAt !== before.dueAt;
  return {
    message: `${quoteText(before.title)} ${verb}`,
    description: hasMoved
      ? `Now due ${formatDateTime(after.dueAt, readClock(services))}`
      : undefined,
  };
}

async function undoAction(services: ServiceContext, groups: ChangeGroup[]): Promise<void> {
  const commit = await undoChanges(services, groups).catch(reportFailure('Couldn’t undo'));
  const toast = getVisibleToast();
  if (!commit && toast) {
    // The groups are the only copy of deleted reminders, so Undo stays on offer.
    presentToast({ ...toast, onUndo: () => undoAction(services, groups) });
  } else if (commit && commit.groups.length < groups.length) {
    const skippedCount = groups.length - commit.groups.length;
    presentToast({ message: `Kept later changes to ${formatCount(skippedCount, 'reminder')}` });
  }
}

/**
 * Reports the outcome of `command` and resolves to whether it changed anything. A repeated action
 * joins the visible toast, whose Undo then reverts all of them.
 */
export async function offerUndo(
  services: ServiceContext,
  verb: ActionVerb,
  command: Promise<Commit | ProRequired>,
): Promise<boolean> {
  const result = await command.catch(reportFailure('Couldn’t save the change'));
  if (result?.status === 'proRequired') openPaywall(result.feature);
  if (result?.status !== 'committed' || result.groups.length === 0) return false;

  const visibleToast: UndoToast | null = getVisibleToast();
  const earlierGroups = (visibleToast?.verb === verb && visibleToast.groups) || [];
  const groups = [...earlierGroups, ...result.groups];
  const toast: UndoToast = {
    ...describeAction(services, verb, groups),
    verb,
    groups,
    onUndo: () => undoAction(services, groups),
  };
  presentToast(toast);
  return true;
}
