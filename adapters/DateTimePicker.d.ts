import type { UiDependencies } from '@/types/dependencies';

export const DateTimePicker: UiDependencies['DateTimePicker'];
