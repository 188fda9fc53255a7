import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ON_ACCENT_COLOR } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { discStyles, IconDisc } from './IconDisc';
import { layout } from './layout';
import { Touchable } from './Touchable';

/** The window width, at normal text size, below which an icon would make long words break. */
const MIN_WIDTH_WITH_ICON = 240;

export interface GroupRowProps {
  icon: IconName;
  /** A literal background color for the icon. */
  accentColor?: string;
  label: string;
  detail?: string;
  /** Drawn at the right. Defaults to a chevron when the row is pressable. */
  accessory?: ReactNode;
  /** Makes the row a switch. */
  isChecked?: boolean;
  onPress?(): void;
}

export function GroupRow({
  icon,
  accentColor,
  label,
  detail,
  accessory,
  isChecked,
  onPress,
}: GroupRowProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const iconDisc = accentColor ? (
    <View style={[discStyles.disc, { backgroundColor: accentColor }]}>
      <Icon name={icon} tint={ON_ACCENT_COLOR} />
    </View>
  ) : (
    <IconDisc icon={icon} tone="tonal" />
  );
  const content = (
    <>
      {width / fontScale >= MIN_WIDTH_WITH_ICON && iconDisc}
      <View style={layout.fill}>
        <AppText>{label}</AppText>
        {detail ? (
          <AppText variant="detail" color="onSurfaceVariant">
            {detail}
          </AppText>
        ) : null}
      </View>
      {accessory ?? (onPress && <Icon name="chevron-right" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      label={detail ? `${label}, ${detail}` : label}
      aria-checked={isChecked}
      allowsRapidPresses={isChecked !== undefined}
      style={styles.row}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
});
