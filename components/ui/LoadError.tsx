import type { ReactNode } from 'react';

import { StateMessage } from './StateMessage';

export function LoadError({ subject, onRetry }: { subject: string; onRetry(): void }): ReactNode {
  return (
    <StateMessage
      icon="alert-triangle"
      title={`Couldn’t load ${subject}`}
      hint="Nothing has been changed or deleted."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
