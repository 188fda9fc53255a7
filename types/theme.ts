export type ColorScheme = 'light' | 'dark';
export type ThemePreference = ColorScheme | 'system';

/** Material 3 color roles, plus success and warning. */
export type ColorRole =
  | 'primary'
  | 'onPrimary'
  | 'primaryContainer'
  | 'onPrimaryContainer'
  | 'secondaryContainer'
  | 'onSecondaryContainer'
  | 'surface'
  | 'onSurface'
  | 'surfaceVariant'
  | 'onSurfaceVariant'
  | 'surfaceContainerLow'
  | 'surfaceContainer'
  | 'surfaceContainerHigh'
  | 'outline'
  | 'outlineVariant'
  | 'error'
  | 'onError'
  | 'errorContainer'
  | 'onErrorContainer'
  | 'success'
  | 'warningContainer'
  | 'onWarningContainer'
  | 'inverseSurface'
  | 'inverseOnSurface'
  | 'inversePrimary';

export type Palette = Record<ColorRole, string>;

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
}
