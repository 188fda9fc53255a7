import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppShell } from '@/components/shell/AppShell';
import { ClockProvider } from '@/hooks/clock-provider';
import { OverlayProvider } from '@/hooks/overlay-provider';
import { AppThemeProvider } from '@/hooks/theme-provider';

/** Keeps the tabs beneath a route that a link opens directly. */
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactNode {
  return (
    <GestureHandlerRootView>
      <AppThemeProvider>
        <ClockProvider>
          <OverlayProvider>
            <AppShell />
          </OverlayProvider>
        </ClockProvider>
      </AppThemeProvider>
    </GestureHandlerRootView>
  );
}
