import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { layout } from './layout';

/** The root of a route. Keyboard focus cannot enter it while another route covers it. */
export function RouteView({ style, ...props }: ViewProps): ReactNode {
  return <View inert={!useIsFocused()} style={[layout.fill, style]} {...props} />;
}
