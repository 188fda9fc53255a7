import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/constants/spacing';
import { useOverlays } from '@/hooks/overlay-provider';
import { useStoreValue } from '@/hooks/use-store-value';

const GUARD_DURATION_MS = 350;

/**
 * Briefly covers the position of the last press. The second tap of a double tap therefore cannot
 * reach a row or a dialog button that the first tap moved there.
 */
export function DoubleTapGuard(): ReactNode {
  const { guardedPageY } = useOverlays();
  const pageY = useStoreValue(guardedPageY);

  useEffect(() => {
    if (pageY === null) return;
    const timer = setTimeout(() => guardedPageY.setValue(null), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [guardedPageY, pageY]);

  if (pageY === null) return null;
  return (
    <View collapsable={false} style={[styles.guard, { top: pageY - TOUCH_TARGET_SIZE / 2 }]} />
  );
}

const styles = StyleSheet.create({
  guard: { position: 'absolute', left: 0, right: 0, height: TOUCH_TARGET_SIZE },
});
