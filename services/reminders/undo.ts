import { invertChangeGroups } from '@/domain/undo';
import type { ChangeGroup, ReminderChange } from '@/types/reminder';
import { indexById } from '@/utils/records';

import { recordUndo } from '../alerts/state';
import type { ServiceContext } from '../context';
import { selectCategories } from '../database/category-repository';
import { selectRemindersById } from '../database/reminder-repository';
import { commitChanges, type Commit } from './commit';

/** Reverts the groups of one or more commits, given oldest first. The free limit does not apply. */
export function undoChanges(context: ServiceContext, groups: ChangeGroup[]): Promise<Commit> {
  return commitChanges(
    context,
    async (connection, now) => {
      const ids = groups.flat().map(({ id }) => id);
      const stored = indexById(await selectRemindersById(connection, ids));
      const categories = indexById(await selectCategories(connection));

      function clearDeletedCategory(change: ReminderChange): ReminderChange {
        const { after } = change;
        if (!after?.categoryId || categories.has(after.categoryId)) return change;
        return { ...change, after: { ...after, categoryId: null } };
      }

      return invertChangeGroups(groups, stored, now).map((group) =>
        group.map(clearDeletedCategory),
      );
    },
    (changes) => recordUndo(context.reconciler, changes),
  );
}
