import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { useOverlays } from '@/hooks/overlay-provider';
import { useBackButton } from '@/hooks/use-back-button';
import { useStoreValue } from '@/hooks/use-store-value';

import { layout } from '../ui/layout';

/** Draws the open dialog above `children`, and hides them from the keyboard and screen readers. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const { currentOverlay } = useOverlays();
  const overlay = useStoreValue(currentOverlay);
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
