import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { usePillStyles } from './Pill';
import { Touchable } from './Touchable';

export interface ValuePillProps {
  /** The name of the field. */
  label: string;
  value: string;
  icon?: IconName;
  dotColor?: string;
  /** Defined when the pill expands an editor below it. */
  isExpanded?: boolean;
  onPress(): void;
}

export function ValuePill({
  label,
  value,
  icon,
  dotColor,
  isExpanded,
  onPress,
}: ValuePillProps): ReactNode {
  const pillStyles = usePillStyles();
  return (
    <Touchable
      label={`${label}, ${value}`}
      aria-expanded={isExpanded}
      style={[layout.touchTarget, styles.target]}
      onPress={onPress}
    >
      <View style={pillStyles.pill}>
        {icon && <Icon name={icon} size={16} color="primary" />}
        {dotColor ? <ColorDot color={dotColor} /> : null}
        <AppText variant="label" numberOfLines={2} style={layout.shrink}>
          {value}
        </AppText>
        {isExpanded !== undefined && (
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { maxWidth: '100%' } });
