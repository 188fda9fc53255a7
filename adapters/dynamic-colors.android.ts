import { getMaterialColors, isDynamicColorAvailable } from '@expo/ui/jetpack-compose';

import type { SystemAppearance } from '@/types/dependencies';

export const getDynamicColors: SystemAppearance['getDynamicColors'] = isDynamicColorAvailable
  ? (scheme) => getMaterialColors({ scheme })
  : null;
