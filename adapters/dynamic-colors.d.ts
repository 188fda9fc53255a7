import type { SystemAppearance } from '@/types/dependencies';

export const getDynamicColors: SystemAppearance['getDynamicColors'];
