import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPACING } from '@/constants/spacing';
import { useReminderCount } from '@/hooks/reminder-queries';
import { createStyleHook } from '@/hooks/theme-provider';
import type { CategoryFilter, ReminderStatus } from '@/types/reminder';
import { capitalizeText } from '@/utils/text';

import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

const STATUSES: ReminderStatus[] = ['active', 'completed'];

interface StatusTabsProps {
  status: ReminderStatus;
  categoryId: CategoryFilter;
  onChange(status: ReminderStatus): void;
}

function StatusTab({
  status,
  categoryId,
  isSelected,
  onChange,
}: StatusTabsProps & { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  const count = useReminderCount({ status, categoryId });
  const title = capitalizeText(status);
  return (
    <Touchable
      role="tab"
      label={count === undefined ? title : `${title}, ${count}`}
      aria-selected={isSelected}
      allowsRapidPresses
      style={[layout.touchTarget, layout.wrappingRow, styles.tab]}
      onPress={() => onChange(status)}
    >
      <AppText variant="tab" color={isSelected ? 'primary' : 'onSurfaceVariant'}>
        {title}
      </AppText>
      {count !== undefined && (
        <Chip label={String(count)} tone={isSelected ? 'primary' : 'neutral'} />
      )}
    </Touchable>
  );
}

export function StatusTabs(props: StatusTabsProps): ReactNode {
  const styles = useStyles();
  const selectedIndex = STATUSES.indexOf(props.status);
  const position = useSharedValue(selectedIndex);
  useEffect(() => {
    position.set(withSpring(selectedIndex, { duration: 250, dampingRatio: 0.85 }));
  }, [position, selectedIndex]);
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() * 100}%` }],
  }));

  return (
    <View role="tablist" style={styles.strip}>
      {STATUSES.map((status) => (
        <StatusTab key={status} {...props} status={status} isSelected={status === props.status} />
      ))}
      <Animated.View style={[styles.indicatorTrack, indicatorStyle]}>
        <View style={styles.indicator} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  tab: { flex: 1, alignContent: 'center' },
  indicatorTrack: {
    position: 'absolute',
    bottom: 0,
    width: '50%',
    paddingHorizontal: SPACING.gutter,
  },
  indicator: {
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.primary,
  },
}));
