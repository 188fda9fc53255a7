import { createContext, use, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

export const CELL_MOVE_DURATION_MS = 180;
const CELL_TRANSITION = LinearTransition.duration(CELL_MOVE_DURATION_MS);

/** True only around a row's exit. At other times a cell moves because it was recycled. */
export const CellAnimationContext = createContext(false);

export function AnimatedCell(props: ViewProps): ReactNode {
  return (
    <Animated.View layout={use(CellAnimationContext) ? CELL_TRANSITION : undefined} {...props} />
  );
}
