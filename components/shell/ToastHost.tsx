import type { ReactNode } from 'react';
import { View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ADD_BUTTON_CLEARANCE,
  MAX_CONTENT_WIDTH,
  RADII,
  SPACING,
  TAB_BAR_HEIGHT,
  TOUCH_TARGET_SIZE,
} from '@/constants/spacing';
import { createStyleHook } from '@/hooks/theme-provider';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { layout } from '../ui/layout';
import type { ToastContent } from '../ui/toast';

function ToastCard({
  message: { message, description, onUndo },
}: {
  message: ToastContent;
}): ReactNode {
  const styles = useStyles();

  function handleUndo(): void {
    hideMessage();
    onUndo?.();
  }

  return (
    <View
      role="status"
      testID="toast"
      style={[layout.centeredColumn, styles.card, !onUndo && styles.passive]}
    >
      <View style={styles.text}>
        <AppText variant="label" color="inverseOnSurface">
          {message}
        </AppText>
        {description ? (
          <AppText variant="detail" color="inverseOnSurface">
            {description}
          </AppText>
        ) : null}
      </View>
      {onUndo && <Button label="Undo" variant="inverse" onPress={handleUndo} />}
    </View>
  );
}

export function ToastHost(): ReactNode {
  const bottom = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT + ADD_BUTTON_CLEARANCE;
  return (
    <FlashMessage
      MessageComponent={ToastCard}
      position={{ bottom, left: SPACING.gutter, right: SPACING.gutter }}
      // An interrupted exit animation of the library removes the message that interrupted it.
      animated={false}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: MAX_CONTENT_WIDTH - 2 * SPACING.gutter,
    minHeight: TOUCH_TARGET_SIZE,
    borderRadius: RADII.input,
    backgroundColor: colors.inverseSurface,
  },
  passive: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
}));
