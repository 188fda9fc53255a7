import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `handler` at mount if the app is visible, and each time it becomes visible. */
export function useForegroundEffect(handler: () => void): void {
  const callHandler = useEffectEvent(handler);
  useEffect(() => {
    // iOS can mount the UI in the background to handle a notification action.
    if (AppState.currentState === 'active') callHandler();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') callHandler();
    });
    return () => subscription.remove();
  }, []);
}
