import createContextHook from '@nkzw/create-context-hook';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { PALETTES } from '@/constants/colors';
import type { Palette, Theme } from '@/types/theme';
import { logFailure } from '@/utils/log';
import { memoize } from '@/utils/memoize';

import { useUiDependencies } from './app-context';
import { useStoredSettings } from './settings-queries';

export const [AppThemeProvider, useAppTheme] = createContextHook<Theme>(() => {
  const { appearance } = useUiDependencies();
  const { theme: preference, materialYou } = useStoredSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  const theme = useMemo<Theme>(() => {
    const dynamicColors = materialYou && appearance.getDynamicColors?.(scheme);
    return {
      scheme,
      colors: dynamicColors ? { ...PALETTES[scheme], ...dynamicColors } : PALETTES[scheme],
    };
  }, [appearance, materialYou, scheme]);

  useEffect(() => {
    appearance.applyTheme(preference);
  }, [appearance, preference]);
  useEffect(() => {
    setBackgroundColorAsync(theme.colors.surface).catch((error) =>
      logFailure('setBackgroundColorAsync', error),
    );
  }, [theme]);

  return theme;
});

/** Returns a hook for a style sheet that is built once per palette, not once per component. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const getStyles = memoize((colors: Palette) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyles(useAppTheme().colors);
  };
}
