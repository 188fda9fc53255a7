import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { useSettingsQuery } from '@/hooks/settings-queries';
import { createStyleHook, useAppTheme } from '@/hooks/theme-provider';

import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { DoubleTapGuard } from './DoubleTapGuard';
import { OverlayHost } from './OverlayHost';
import { StackNavigator } from './StackNavigator';
import { ToastHost } from './ToastHost';

const FONT_SOURCES = { Roboto_400Regular, Roboto_500Medium, Roboto_700Bold, ...Feather.font };

/** Holds the splash screen until the fonts and the database have loaded. */
export function AppShell(): ReactNode {
  const styles = useStyles();
  const { scheme } = useAppTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { data: settings, error, isFetched, refetch } = useSettingsQuery();
  const isReady = (areFontsLoaded || fontError !== null) && isFetched;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <View style={styles.root}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <OverlayHost>
        {settings ? <StackNavigator /> : <DatabaseErrorScreen error={error} onRetry={refetch} />}
        <ToastHost />
      </OverlayHost>
      <DoubleTapGuard />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  root: { flex: 1, backgroundColor: colors.surface },
}));
