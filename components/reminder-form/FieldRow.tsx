import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/constants/spacing';

import { AppText } from '../ui/AppText';
import { layout } from '../ui/layout';

/** A label at the left and its value at the right, which wraps below when it does not fit. */
export function FieldRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={[layout.wrappingRow, styles.row]}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, alignContent: 'center', justifyContent: 'flex-end' },
  label: { flexGrow: 1 },
});
