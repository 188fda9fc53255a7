import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING, TAB_BAR_HEIGHT } from '@/constants/spacing';
import { createStyleHook } from '@/hooks/theme-provider';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

export const TABS = [
  { name: 'index', label: 'Reminders', icon: 'bell' },
  { name: 'categories', label: 'Categories', icon: 'folder' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layout.centeredColumn, styles.tabs]}>
        {TABS.map(({ name, label, icon }, index) => {
          const isSelected = state.index === index;
          const color = isSelected ? 'onSecondaryContainer' : 'onSurfaceVariant';
          return (
            <Touchable
              key={name}
              role="tab"
              label={label}
              aria-selected={isSelected}
              allowsRapidPresses
              style={styles.tab}
              onPress={() => navigation.navigate(name)}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={icon} color={color} />
              </View>
              <AppText variant="chip" color={color} maxFontSizeMultiplier={1.5}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    backgroundColor: colors.surfaceContainer,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  indicator: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.dialog,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.secondaryContainer },
}));
