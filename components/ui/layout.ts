import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING, TOUCH_TARGET_SIZE } from '@/constants/spacing';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  centeredColumn: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  centeredText: { textAlign: 'center' },
  touchTarget: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
