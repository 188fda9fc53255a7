import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { NewerSchemaError } from '@/services/database/connection';

import { LoadingState } from '../ui/LoadingState';
import { StateMessage } from '../ui/StateMessage';

interface DatabaseErrorScreenProps {
  /** Null during a retry. */
  error: Error | null;
  onRetry(): void;
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactNode {
  const advice =
    error instanceof NewerSchemaError
      ? 'They were saved by a newer version of Punctual. Update the app to see them.'
      : 'If this keeps happening, free some storage and restart your phone.';
  return (
    <SafeAreaView role="main" style={StyleSheet.absoluteFill}>
      {error ? (
        <StateMessage
          icon="alert-triangle"
          title="Couldn’t open your reminders"
          hint={`Nothing has been changed or deleted. ${advice}`}
          action={{ label: 'Try again', onPress: onRetry }}
        />
      ) : (
        <LoadingState />
      )}
    </SafeAreaView>
  );
}
