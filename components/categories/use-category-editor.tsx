import { useServices } from '@/hooks/app-context';
import { useOverlays } from '@/hooks/overlay-provider';
import { openPaywall } from '@/hooks/use-pro-gate';
import { checkCategoryAddition, deleteCategory } from '@/services/categories';
import type { Category } from '@/types/reminder';
import { quoteText } from '@/utils/text';

import { reportFailure } from '../ui/toast';
import { useDialogs } from '../ui/use-dialogs';
import { CategoryDialog } from './CategoryDialog';

interface CategoryEditor {
  addCategory(onSaved?: (id: string) => void): Promise<void>;
  editCategory(category: Category): Promise<unknown>;
  removeCategory(category: Category): Promise<void>;
}

export function useCategoryEditor(): CategoryEditor {
  const services = useServices();
  const { openOverlay } = useOverlays();
  const { confirmAction } = useDialogs();
  return {
    async addCategory(onSaved) {
      const refusal = await checkCategoryAddition(services).catch(
        reportFailure('Couldn’t add a category'),
      );
      if (refusal) openPaywall(refusal.feature);
      if (refusal !== null) return;
      await openOverlay((close) => (
        <CategoryDialog onSaved={onSaved} onClose={() => close(null)} />
      ));
    },
    editCategory: (category) =>
      openOverlay((close) => <CategoryDialog category={category} onClose={() => close(null)} />),
    async removeCategory({ id, name }) {
      const isConfirmed = await confirmAction({
        title: `Delete ${quoteText(name)}?`,
        message: 'Its reminders are kept and move to None.',
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed)
        await deleteCategory(services, id).catch(reportFailure('Couldn’t delete the category'));
    },
  };
}
