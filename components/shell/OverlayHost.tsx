import { Fragment, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { useOverlays } from '@/hooks/overlay-provider';
import { useBackButton } from '@/hooks/use-back-button';

import { layout } from '../ui/layout';

/** Draws the open dialog above `children`, and hides them from the keyboard and screen readers. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const { currentOverlay } = useOverlays();
  const overlay = useSyncExternalStore(currentOverlay.subscribe, currentOverlay.getValue);
  const isOpen = overlay !== null;
  useBackButton(() => overlay?.dismiss(), isOpen);

  return (
    <>
      <View style={layout.fill} collapsable={false} inert={isOpen} aria-hidden={isOpen}>
        {children}
      </View>
      {overlay && <Fragment key={overlay.key}>{overlay.content}</Fragment>}
    </>
  );
}
