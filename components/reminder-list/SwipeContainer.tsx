import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import type { ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_CONTENT_WIDTH } from '@/constants/spacing';

import { SWIPE_TILE_WIDTH, SwipeTile } from './SwipeTile';
import { EXIT_DURATION_MS, type RowExit } from './use-row-exits';

const ACTIVATION_DISTANCE = 15;
const SCROLL_DISTANCE = 10;
const RETURN_TIMING = { duration: 150 };
const EXIT_TIMING = { duration: EXIT_DURATION_MS, easing: Easing.in(Easing.quad) };

interface SwipeContainerProps extends ViewProps {
  isEnabled: boolean;
  toggleLabel: string;
  /** The action that the drag currently reveals. */
  swipe?: RowExit;
  exit?: RowExit;
  /** Must be stable, because the gesture is configured again when it changes. */
  onSwipeChange(swipe: RowExit | undefined): void;
  onAction(action: RowExit): Promise<void>;
}

/** Holds no state between gestures, so a recycled cell keeps it mounted. */
export function SwipeContainer({
  isEnabled,
  toggleLabel,
  swipe,
  exit,
  style,
  onSwipeChange,
  onAction,
  ...viewProps
}: SwipeContainerProps): ReactNode {
  const offset = useSharedValue(0);
  const [release, setRelease] = useState<{ isPastTile: boolean }>();

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
        .onUpdate(({ translationX }) => {
          if (Math.sign(translationX) !== Math.sign(offset.get())) {
            scheduleOnRN(onSwipeChange, translationX > 0 ? 'toggle' : 'delete');
          }
          offset.set(translationX);
        })
        .onEnd(({ translationX }, isCompleted) => {
          scheduleOnRN(setRelease, {
            isPastTile: isCompleted && Math.abs(translationX) >= SWIPE_TILE_WIDTH,
          });
        }),
    [isEnabled, offset, onSwipeChange],
  );

  const finishSwipe = useEffectEvent(async (isPastTile: boolean) => {
    if (isPastTile && swipe) await onAction(swipe);
    offset.set(
      withTiming(0, RETURN_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onSwipeChange, undefined);
      }),
    );
  });
  useEffect(() => {
    if (release) void finishSwipe(release.isPastTile);
  }, [release]);

  useLayoutEffect(() => {
    if (!exit) return;
    offset.set(withTiming(exit === 'toggle' ? MAX_CONTENT_WIDTH : -MAX_CONTENT_WIDTH, EXIT_TIMING));
    return () => {
      offset.set(0);
      onSwipeChange(undefined);
    };
  }, [exit, offset, onSwipeChange]);

  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <>
      {swipe && <SwipeTile action={swipe} toggleLabel={toggleLabel} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[style, animatedStyle]} {...viewProps} />
      </GestureDetector>
    </>
  );
}
