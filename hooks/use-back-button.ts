import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the caller is mounted and `isEnabled`, Android's back button calls only `handler`. */
export function useBackButton(handler: () => void, isEnabled: boolean): void {
  const callHandler = useEffectEvent(handler);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      callHandler();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
