import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layout } from '@/components/ui/layout';
import { PillGroup } from '@/components/ui/PillGroup';
import { RADII } from '@/constants/spacing';
import { FONTS } from '@/constants/typography';
import { createStyleHook } from '@/hooks/theme-provider';
import { toCalendar } from '@/utils/wall-clock';

import { ClockFace } from './ClockFace';
import type { PickerViewProps } from './PickerCell';

type Unit = 'hour' | 'minute';

export function ClockView({ value, uses24HourClock, onChange }: PickerViewProps): ReactNode {
  const styles = useStyles();
  const [activeUnit, setActiveUnit] = useState<Unit>('hour');
  const [typedText, setTypedText] = useState<string>();
  const time = toCalendar(value);
  const periodStart = time.hour() < 12 ? 0 : 12;
  const setField = (unit: Unit, number: number): void => onChange(time.set(unit, number).valueOf());
  const getHourNumber = (index: number): number =>
    uses24HourClock ? periodStart + index : index || 12;

  function handleTyping(unit: Unit, text: string): void {
    const isTwelveHour = unit === 'hour' && !uses24HourClock;
    const maximum = isTwelveHour ? 12 : { hour: 23, minute: 59 }[unit];
    if (!/^\d{0,2}$/.test(text) || Number(text) > maximum) return;
    setTypedText(text);
    setField(unit, isTwelveHour ? periodStart + (Number(text) % 12) : Number(text));
  }

  const renderInput = (unit: Unit, label: string, format: string): ReactNode => (
    <TextInput
      aria-label={label}
      inputMode="numeric"
      selectTextOnFocus
      value={(unit === activeUnit ? typedText : undefined) ?? time.format(format)}
      style={[styles.input, unit === activeUnit && styles.activeInput]}
      onFocus={() => setActiveUnit(unit)}
      onBlur={() => setTypedText(undefined)}
      onChangeText={(text) => handleTyping(unit, text)}
    />
  );

  return (
    <>
      <View style={[layout.row, styles.header]}>
        {renderInput('hour', 'Hour', uses24HourClock ? 'HH' : 'h')}
        <AppText variant="display">:</AppText>
        {renderInput('minute', 'Minute', 'mm')}
        <PillGroup
          label="Half of the day"
          options={[
            { label: uses24HourClock ? '0–11' : 'AM', value: 0 },
            { label: uses24HourClock ? '12–23' : 'PM', value: 12 },
          ]}
          value={periodStart}
          style={layout.shrink}
          onChange={(start) => setField('hour', start + (time.hour() % 12))}
        />
      </View>
      <ClockFace
        unit={activeUnit}
        numbers={Array.from({ length: 12 }, (_, index) =>
          activeUnit === 'hour' ? getHourNumber(index) : 5 * index,
        )}
        position={activeUnit === 'hour' ? time.hour() % 12 : time.minute() / 5}
        onSelect={(index) => {
          setField(activeUnit, activeUnit === 'hour' ? periodStart + index : 5 * index);
          setActiveUnit('minute');
        }}
      />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  header: { justifyContent: 'center' },
  input: {
    width: 80,
    height: 72,
    textAlign: 'center',
    fontFamily: FONTS.regular,
    fontSize: 34,
    color: colors.onSurface,
    borderRadius: RADII.input,
    backgroundColor: colors.surfaceContainerHigh,
  },
  activeInput: { color: colors.onPrimaryContainer, backgroundColor: colors.primaryContainer },
}));
