import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { memo, useMemo, type ReactNode } from 'react';

import { useServices } from '@/hooks/app-context';
import { useAppTheme } from '@/hooks/theme-provider';
import { useAlertNavigation } from '@/hooks/use-alert-navigation';
import { useForegroundEffect } from '@/hooks/use-foreground';
import { handleForeground } from '@/services/lifecycle';

const MODAL_ROUTES = ['reminder/new', 'reminder/[id]', 'search', 'paywall', 'privacy'];

/** A contained modal stays below the toasts and dialogs, and a transparent one keeps the list laid out. */
const MODAL_OPTIONS = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  animationDuration: 150,
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export const StackNavigator = memo(function StackNavigator(): ReactNode {
  const services = useServices();
  const { scheme, colors } = useAppTheme();
  useForegroundEffect(() => void handleForeground(services));
  useAlertNavigation();

  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.surface } };
  }, [scheme, colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {MODAL_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={MODAL_OPTIONS} />
        ))}
      </Stack>
    </ThemeProvider>
  );
});
