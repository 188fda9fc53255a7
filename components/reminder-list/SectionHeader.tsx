import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import type { SectionItem } from '@/domain/list-items';

import { AppText } from '../ui/AppText';
import { Button, type ButtonProps } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { layout } from '../ui/layout';

interface SectionHeaderProps extends Omit<SectionItem, 'type' | 'key'> {
  action?: ButtonProps;
}

export const SectionHeader = memo(function SectionHeader({
  title,
  count,
  isOverdue,
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={[layout.wrappingRow, styles.header]}>
      <View
        accessible
        role="heading"
        aria-level={2}
        aria-label={count ? `${title}, ${count}` : title}
        style={layout.row}
      >
        <AppText variant="label" color={isOverdue ? 'error' : 'onSurfaceVariant'}>
          {title}
        </AppText>
        {count ? <Chip label={String(count)} tone={isOverdue ? 'error' : 'neutral'} /> : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: 40,
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
  },
});
