import type { ReactNode } from 'react';

import { RADII, SPACING } from '@/constants/spacing';
import { createStyleHook } from '@/hooks/theme-provider';

import { AppText } from './AppText';
import { layout } from './layout';
import { Touchable } from './Touchable';

const TEXT_COLORS = {
  filled: 'onPrimary',
  tonal: 'onSecondaryContainer',
  danger: 'onError',
  text: 'primary',
  inverse: 'inversePrimary',
} as const;

export interface ButtonProps {
  label: string;
  /** A line below the button that explains the consequence. */
  hint?: string;
  variant?: keyof typeof TEXT_COLORS;
  disabled?: boolean;
  onPress(): void;
}

export function Button({ hint, variant = 'text', ...props }: ButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Touchable
        accessibilityHint={hint}
        style={[layout.touchTarget, styles.button, styles[variant]]}
        {...props}
      >
        <AppText variant="label" color={TEXT_COLORS[variant]} style={layout.centeredText}>
          {props.label}
        </AppText>
      </Touchable>
      {hint ? (
        <AppText
          variant="detail"
          color="onSurfaceVariant"
          style={[layout.centeredText, styles.hint]}
        >
          {hint}
        </AppText>
      ) : null}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  hint: { marginTop: -SPACING.xs, marginBottom: SPACING.xs },
  filled: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.secondaryContainer },
  danger: { backgroundColor: colors.error },
  text: { paddingHorizontal: SPACING.md },
  inverse: { paddingHorizontal: SPACING.lg },
}));
