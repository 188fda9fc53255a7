import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { formatWallClock, formatWeekday, listWeekdays } from '@/utils/date-format';
import { toCalendar } from '@/utils/wall-clock';

import { PickerCell, type PickerViewProps } from './PickerCell';

const COLUMN_STYLE = { width: '14.28%', minWidth: 0 } as const;

export function CalendarView({
  value,
  locale,
  firstWeekday,
  onChange,
}: PickerViewProps): ReactNode {
  const [month, setMonth] = useState(toCalendar(value).startOf('month'));
  const blankCount = (month.day() - firstWeekday + 7) % 7;
  const days = Array.from({ length: month.daysInMonth() }, (_, index) => month.add(index, 'day'));

  return (
    <>
      <View style={layout.row}>
        <AppText variant="tab" style={layout.fill}>
          {formatWallClock(month.valueOf(), locale, { month: 'long', year: 'numeric' })}
        </AppText>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => setMonth(month.subtract(1, 'month'))}
        />
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </View>
      <View aria-hidden style={layout.grid}>
        {listWeekdays(firstWeekday).map((weekday) => (
          <AppText
            key={weekday}
            variant="chip"
            color="onSurfaceVariant"
            style={[COLUMN_STYLE, layout.centeredText]}
          >
            {formatWeekday(weekday, locale, 'narrow')}
          </AppText>
        ))}
      </View>
      <View style={[layout.grid, { minHeight: 6 * layout.touchTarget.minHeight }]}>
        {Array.from({ length: blankCount }, (_, index) => (
          <View key={index} style={COLUMN_STYLE} />
        ))}
        {days.map((day) => (
          <PickerCell
            key={day.valueOf()}
            label={formatWallClock(day.valueOf(), locale, { dateStyle: 'long' })}
            text={String(day.date())}
            isSelected={day.isSame(value, 'day')}
            style={COLUMN_STYLE}
            onPress={() => onChange(day.valueOf())}
          />
        ))}
      </View>
    </>
  );
}
