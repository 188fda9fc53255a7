import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppTheme } from '@/hooks/theme-provider';

import { layout } from './layout';
import { RouteView } from './RouteView';

/** An opaque screen whose content is centered and clear of the status bar and display cutouts. */
export function Screen({ children }: PropsWithChildren): ReactNode {
  const { colors } = useAppTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <RouteView
      style={{
        backgroundColor: colors.surface,
        paddingTop: top,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <View role="main" style={[layout.fill, layout.centeredColumn]}>
        {children}
      </View>
    </RouteView>
  );
}
