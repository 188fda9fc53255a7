import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCRIM_COLOR } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/spacing';
import { createStyleHook } from '@/hooks/theme-provider';

import { AppText } from './AppText';
import { layout } from './layout';

interface DialogProps {
  title: string;
  titleAccessory?: ReactNode;
  children: ReactNode;
  /** Buttons that stay visible while `children` scroll. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  /** Set when `children` have no control, so that a keyboard can scroll them. */
  isTextOnly?: boolean;
  /** Called on a tap outside the card and on Escape. */
  onDismiss?(): void;
}

/** Moves keyboard focus into the dialog. A field with `autoFocus` mounts later and takes it. */
function focusView(view: View | null): void {
  view?.focus();
}

/** A card over the dimmed screen, sized to its content and kept above the keyboard. */
export function Dialog({
  title,
  titleAccessory,
  children,
  footer,
  scrollRef,
  isTextOnly,
  onDismiss,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onDismiss} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          styles.card,
          { marginTop: insets.top + SPACING.sm, marginBottom: insets.bottom + SPACING.sm },
        ]}
        onAccessibilityEscape={onDismiss}
        onKeyDownCapture={({ nativeEvent }) => nativeEvent.key === 'Escape' && onDismiss?.()}
      >
        <View ref={focusView} tabIndex={-1} style={[layout.row, styles.header]}>
          <AppText role="heading" variant="dialogTitle" style={layout.fill}>
            {title}
          </AppText>
          {titleAccessory}
        </View>
        <ScrollView
          ref={scrollRef}
          tabIndex={isTextOnly ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.scroll}
          contentContainerStyle={[styles.content, !footer && styles.lastSection]}
        >
          {children}
        </ScrollView>
        {footer && (
          <View style={[layout.wrappingRow, styles.footer, styles.lastSection]}>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    backgroundColor: SCRIM_COLOR,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderRadius: RADII.dialog,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  header: {
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  footer: { justifyContent: 'flex-end', paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  lastSection: { paddingBottom: SPACING.lg },
}));
