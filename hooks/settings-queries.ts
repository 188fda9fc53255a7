import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { DEFAULT_SETTINGS } from '@/services/database/settings-repository';
import { loadSettings } from '@/services/settings';
import type { Settings } from '@/types/settings';

import { useServices } from './app-context';

export function useSettingsQuery(): UseQueryResult<Settings> {
  const services = useServices();
  return useQuery({ queryKey: ['settings'], queryFn: () => loadSettings(services) });
}

export function useStoredSettings(): Settings {
  return useSettingsQuery().data ?? DEFAULT_SETTINGS;
}
