import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { createNewDraft } from '@/domain/reminder-draft';
import { useClock } from '@/hooks/clock-provider';

import { RouteView } from '../ui/RouteView';
import { ReminderForm } from './ReminderForm';

export function CreateScreen(): ReactNode {
  const { categoryId = null } = useLocalSearchParams<{ categoryId?: string }>();
  const clock = useClock();
  return (
    <RouteView>
      <ReminderForm initialDraft={{ ...createNewDraft(clock), categoryId }} />
    </RouteView>
  );
}
