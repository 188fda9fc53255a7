import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { useBackButton } from '@/hooks/use-back-button';
import type { Selection } from '@/hooks/use-selection';

import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { ScreenHeader } from '../ui/ScreenHeader';

export function SelectionHeader({ selection }: { selection: Selection }): ReactNode {
  const { selectedIds, selectAll, clearSelection } = selection;
  useBackButton(clearSelection, useIsFocused());
  return (
    <ScreenHeader
      title={`${selectedIds.size} selected`}
      leadingButton={<IconButton icon="x" label="Cancel selection" onPress={clearSelection} />}
    >
      <Button label="Select all" onPress={selectAll} />
    </ScreenHeader>
  );
}
