import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, TOUCH_TARGET_SIZE } from '@/constants/spacing';
import { createStyleHook } from '@/hooks/theme-provider';

import { PickerCell } from './PickerCell';

const FACE_RADIUS = 128;
const HAND_LENGTH = 100;

interface ClockFaceProps {
  unit: 'hour' | 'minute';
  /** The twelve numbers, clockwise from the top. */
  numbers: number[];
  /** The hand's position, from 0 to 12. */
  position: number;
  onSelect(index: number): void;
}

export function ClockFace({ unit, numbers, position, onSelect }: ClockFaceProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.face}>
      <View style={[styles.hand, { transform: [{ rotate: `${position * 30}deg` }] }]} />
      <View style={styles.hub} />
      {numbers.map((number, index) => (
        <PickerCell
          key={index}
          label={unit === 'hour' ? `${number} o’clock` : `${number} minutes`}
          text={String(number).padStart(unit === 'hour' ? 1 : 2, '0')}
          isSelected={index === position}
          style={{
            position: 'absolute',
            left:
              FACE_RADIUS + HAND_LENGTH * Math.sin((index * Math.PI) / 6) - TOUCH_TARGET_SIZE / 2,
            top:
              FACE_RADIUS - HAND_LENGTH * Math.cos((index * Math.PI) / 6) - TOUCH_TARGET_SIZE / 2,
          }}
          onPress={() => onSelect(index)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  face: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 2 * FACE_RADIUS,
    height: 2 * FACE_RADIUS,
    borderRadius: RADII.round,
    backgroundColor: colors.surfaceContainerHigh,
  },
  hand: {
    position: 'absolute',
    bottom: FACE_RADIUS,
    width: 2,
    height: HAND_LENGTH - 20,
    transformOrigin: 'bottom',
    backgroundColor: colors.primary,
  },
  hub: { width: 8, height: 8, borderRadius: RADII.round, backgroundColor: colors.primary },
}));
