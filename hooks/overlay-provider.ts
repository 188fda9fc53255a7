import createContextHook from '@nkzw/create-context-hook';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { createStore, type Store } from '@/utils/store';

interface Overlay {
  key: number;
  content: ReactNode;
  dismiss(): void;
}

interface Overlays {
  currentOverlay: Store<Overlay | null>;
  /** The vertical page position of the press that `DoubleTapGuard` currently covers. */
  guardedPageY: Store<number | null>;
  /** Resolves with the value given to `close`, or with null if another overlay is open. */
  openOverlay<Result>(
    render: (close: (result: Result | null) => void) => ReactNode,
  ): Promise<Result | null>;
}

function createOverlays(): Overlays {
  const currentOverlay = createStore<Overlay | null>(null);
  let openCount = 0;
  return {
    currentOverlay,
    guardedPageY: createStore<number | null>(null),
    openOverlay: (render) =>
      new Promise((resolve) => {
        if (currentOverlay.getValue()) return resolve(null);
        const close: typeof resolve = (result) => {
          currentOverlay.setValue(null);
          resolve(result);
        };
        Keyboard.dismiss();
        currentOverlay.setValue({
          key: openCount++,
          content: render(close),
          dismiss: () => close(null),
        });
      }),
  };
}

/** Dialogs are views above the navigator, because native modals cover toasts and cannot chain on iOS. */
export const [OverlayProvider, useOverlays] = createContextHook(() => useState(createOverlays)[0]);
