import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useClock } from '@/hooks/clock-provider';
import { useAppTheme } from '@/hooks/theme-provider';
import { formatWeekday, listWeekdays } from '@/utils/date-format';

import { AppText } from '../ui/AppText';
import { Choice } from '../ui/Choice';
import { discStyles } from '../ui/IconDisc';
import { layout } from '../ui/layout';

interface WeekdayPickerProps {
  weekdays?: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({ weekdays = [], onChange }: WeekdayPickerProps): ReactNode {
  const { colors } = useAppTheme();
  const { locale, firstWeekday } = useClock();
  return (
    <View style={layout.grid}>
      {listWeekdays(firstWeekday).map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        const toggledWeekdays = isSelected
          ? weekdays.filter((other) => other !== weekday)
          : [...weekdays, weekday];
        return (
          <Choice
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, locale, 'long')}
            isSelected={isSelected}
            onPress={() => onChange(toggledWeekdays)}
          >
            <View
              style={[
                discStyles.disc,
                { backgroundColor: isSelected ? colors.primary : colors.surfaceVariant },
              ]}
            >
              <AppText variant="chip" color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}>
                {formatWeekday(weekday, locale, 'short')}
              </AppText>
            </View>
          </Choice>
        );
      })}
    </View>
  );
}
