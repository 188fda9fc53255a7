import type { ComponentType } from 'react';

import type { Billing } from './billing';
import type { SqlConnection } from './database';
import type { Scheduler } from './scheduler';
import type { RegionalSettings } from './settings';
import type { ColorScheme, Palette, Theme, ThemePreference } from './theme';
import type { WallClockTime } from './time';

export interface TokenStore {
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface PickedFile {
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface BackupFiles {
  /** Resolves also when the user cancels the share sheet. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface SystemAppearance {
  /** Makes native views follow the in-app theme. */
  applyTheme(preference: ThemePreference): void;
  /** Null where the system has no Material You colors. */
  getDynamicColors: ((scheme: ColorScheme) => Partial<Palette>) | null;
}

/** A picker is open while it is mounted, and calls one of its callbacks once. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: WallClockTime;
  theme: Theme;
  regionalSettings: RegionalSettings;
  /** Only the date, or only the time of day, is read from `value`, according to `mode`. */
  onConfirm(value: WallClockTime): void;
  onCancel(): void;
}

export interface ServiceDependencies {
  openConnection(): Promise<SqlConnection>;
  scheduler: Scheduler;
  billing: Billing;
  tokenStore: TokenStore;
  backupFiles: BackupFiles;
  generateId(): string;
  getRegionalSettings(): RegionalSettings;
}

export interface UiDependencies {
  appearance: SystemAppearance;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  playHaptic(): void;
}

export type Dependencies = ServiceDependencies & UiDependencies;
