import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/spacing';
import { useClock } from '@/hooks/clock-provider';
import { createStyleHook } from '@/hooks/theme-provider';
import { formatWeekday, listWeekdays } from '@/utils/date-format';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';

export function WeekdayDiscs({
  label,
  weekdays = [],
}: {
  label: string;
  weekdays?: number[];
}): ReactNode {
  const styles = useStyles();
  const { locale, firstWeekday } = useClock();
  return (
    <View role="img" aria-label={label} style={[layout.wrappingRow, styles.discs]}>
      <Icon name="repeat" size={12} color="primary" />
      {listWeekdays(firstWeekday).map((weekday) => {
        const isListed = weekdays.includes(weekday);
        return (
          <AppText
            key={weekday}
            variant="chip"
            color={isListed ? 'onPrimary' : 'onSurfaceVariant'}
            style={[styles.disc, isListed && styles.listed]}
          >
            {formatWeekday(weekday, locale, 'narrow')}
          </AppText>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  discs: { columnGap: 3, maxWidth: '100%' },
  disc: {
    minWidth: 20,
    paddingVertical: 2,
    textAlign: 'center',
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  listed: { backgroundColor: colors.primary },
}));
