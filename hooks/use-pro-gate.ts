import { router } from 'expo-router';
import { Keyboard } from 'react-native';

import type { ProFeature } from '@/types/billing';

import { useStoredSettings } from './settings-queries';

export function openPaywall(feature?: ProFeature): void {
  Keyboard.dismiss();
  router.navigate({ pathname: '/paywall', params: feature && { feature } });
}

/** Returns a function that runs `action` for a Pro user and opens the Paywall for a free one. */
export function useProGate(): (feature: ProFeature, action: () => void) => void {
  const { isPro } = useStoredSettings();
  return (feature, action) => (isPro ? action() : openPaywall(feature));
}
