import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/spacing';
import { TEXT_VARIANTS } from '@/constants/typography';
import { createStyleHook, useAppTheme } from '@/hooks/theme-provider';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
}

export function TextField({ label, isLabelHidden, error, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { scheme, colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="chip" color={error ? 'error' : 'onSurfaceVariant'}>
          {label}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        style={[styles.input, isFocused && styles.focused, Boolean(error) && styles.invalid]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...props}
      />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: SPACING.xs },
  input: {
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.onSurface,
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 160,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
