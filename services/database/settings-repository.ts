import type { SqlConnection } from '@/types/database';
import type { Settings } from '@/types/settings';

import { upsertRows } from './sql';

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  materialYou: false,
  snoozeMinutes: 10,
  analyticsEnabled: true,
  hasExplainedPermissions: false,
  isPro: false,
  alertEnvironment: '',
};

export async function selectSettings(connection: SqlConnection): Promise<Settings> {
  const rows = await connection.selectRows<{ key: string; value: string }>(
    'SELECT key, value FROM settings',
  );
  const storedSettings = Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export function upsertSettings(
  connection: SqlConnection,
  settings: Partial<Settings>,
): Promise<void> {
  return upsertRows(
    connection,
    { table: 'settings', columns: ['key', 'value'], conflictColumns: ['key'] },
    Object.entries(settings).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}
