import type { SystemAppearance } from '@/types/dependencies';

/** iOS has no wallpaper-derived palette. */
export const getDynamicColors: SystemAppearance['getDynamicColors'] = null;
