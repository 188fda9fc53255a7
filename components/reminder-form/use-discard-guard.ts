import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useDialogs } from '../ui/use-dialogs';

interface DiscardGuard {
  /** Asks first when there are changes, as the system's back button does. */
  requestClose(): void;
  forceClose(): void;
}

export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const isForced = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const isAllowed =
      isForced.current ||
      (await confirmAction({
        title: 'Discard changes?',
        message: 'What you changed here won’t be saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (isAllowed) navigation.dispatch(data.action);
  });

  return {
    requestClose: () => navigation.goBack(),
    forceClose() {
      isForced.current = true;
      navigation.goBack();
    },
  };
}
