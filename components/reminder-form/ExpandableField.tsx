import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { openPaywall } from '@/hooks/use-pro-gate';
import type { ProFeature } from '@/types/billing';

import { ValuePill, type ValuePillProps } from '../ui/ValuePill';
import { FieldRow } from './FieldRow';

interface ExpandableFieldProps extends Pick<ValuePillProps, 'label' | 'icon' | 'dotColor'> {
  /** Undefined or empty when the field has no value. */
  value?: string;
  /** When set, the field opens the Paywall for this feature instead of its editor. */
  lockedFeature?: ProFeature;
  hasError?: boolean;
  children: ReactNode;
}

export function ExpandableField({
  value,
  lockedFeature,
  hasError,
  children,
  ...pillProps
}: ExpandableFieldProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <>
      <FieldRow label={pillProps.label}>
        {lockedFeature ? (
          <ValuePill
            {...pillProps}
            value={value || 'Pro'}
            icon="lock"
            onPress={() => openPaywall(lockedFeature)}
          />
        ) : (
          <ValuePill
            {...pillProps}
            value={value || 'None'}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </FieldRow>
      {isExpanded && <View style={styles.editor}>{children}</View>}
    </>
  );
}

const styles = StyleSheet.create({ editor: { gap: SPACING.xs, paddingBottom: SPACING.sm } });
