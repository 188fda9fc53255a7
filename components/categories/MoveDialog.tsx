import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useCategoriesQuery } from '@/hooks/category-queries';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { layout } from '../ui/layout';
import { Pill } from '../ui/Pill';
import { listCategoryOptions } from './category-options';

interface MoveDialogProps {
  onChoose(categoryId: string | null): void;
  onCancel(): void;
}

export function MoveDialog({ onChoose, onCancel }: MoveDialogProps): ReactNode {
  const { data: categories = [] } = useCategoriesQuery();
  return (
    <Dialog
      title="Move to category"
      footer={<Button label="Cancel" onPress={onCancel} />}
      onDismiss={onCancel}
    >
      <View style={layout.wrappingRow}>
        {listCategoryOptions(categories).map(({ value, ...option }) => (
          <Pill
            key={value}
            role="button"
            isSelected={false}
            onPress={() => onChoose(value)}
            {...option}
          />
        ))}
      </View>
    </Dialog>
  );
}
