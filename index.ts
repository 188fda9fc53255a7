import { randomUUID } from 'expo-crypto';

import { appearance } from '@/adapters/appearance';
import { backupFiles } from '@/adapters/backup-files';
import { createBilling } from '@/adapters/billing';
import { DateTimePicker } from '@/adapters/DateTimePicker';
import { playHaptic } from '@/adapters/haptics';
import { getRegionalSettings } from '@/adapters/regional-settings';
import { createScheduler } from '@/adapters/scheduler';
import { openSqliteConnection } from '@/adapters/sqlite';
import { tokenStore } from '@/adapters/token-store';
import { storeBilling } from '@/modules/store-billing';
import { registerApp } from '@/register-app';

registerApp({
  openConnection: openSqliteConnection,
  scheduler: createScheduler(),
  billing: createBilling(storeBilling),
  tokenStore,
  backupFiles,
  generateId: randomUUID,
  getRegionalSettings,
  appearance,
  DateTimePicker,
  playHaptic,
});
