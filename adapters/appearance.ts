import { Appearance } from 'react-native';

import type { SystemAppearance } from '@/types/dependencies';

import { getDynamicColors } from './dynamic-colors';

export const appearance: SystemAppearance = {
  applyTheme: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
  getDynamicColors,
};
