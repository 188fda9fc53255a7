import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/spacing';
import { createStyleHook } from '@/hooks/theme-provider';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

const TEXT_COLORS = { error: 'onErrorContainer', warning: 'onWarningContainer' } as const;

export interface NoticeProps {
  tone: keyof typeof TEXT_COLORS;
  icon?: IconName;
  message: string;
  action?: { label: string; onPress(): void };
}

export function Notice({ tone, icon = 'alert-circle', message, action }: NoticeProps): ReactNode {
  const styles = useStyles();
  const color = TEXT_COLORS[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[layout.wrappingRow, styles.notice, styles[tone]]}
    >
      <View style={[layout.row, styles.message]}>
        <Icon name={icon} color={color} />
        <AppText variant="detail" color={color} style={layout.fill}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable style={layout.touchTarget} {...action}>
          <AppText variant="label" color={color} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  notice: { justifyContent: 'flex-end', paddingHorizontal: SPACING.md, borderRadius: RADII.card },
  error: { backgroundColor: colors.errorContainer },
  warning: { backgroundColor: colors.warningContainer },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 150, paddingVertical: SPACING.md },
  actionLabel: { textDecorationLine: 'underline' },
}));
