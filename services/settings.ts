import * as v from 'valibot';

import { snoozeMinutesSchema, toInvalidInput, type InvalidInput } from '@/domain/validation';
import type { Preferences, Settings } from '@/types/settings';

import type { ServiceContext } from './context';
import { selectSettings, upsertSettings } from './database/settings-repository';

const preferencesInputSchema = v.object({ snoozeMinutes: v.optional(snoozeMinutesSchema) });

export function loadSettings({ database }: ServiceContext): Promise<Settings> {
  return database.read(selectSettings);
}

export async function writeSettings(
  context: ServiceContext,
  settings: Partial<Settings>,
): Promise<void> {
  await context.database.write((connection) => upsertSettings(connection, settings));
  context.changedResources.setValue(['settings']);
}

export async function savePreferences(
  context: ServiceContext,
  preferences: Partial<Preferences>,
): Promise<{ status: 'committed' } | InvalidInput> {
  const parsed = v.safeParse(preferencesInputSchema, preferences);
  if (!parsed.success) return toInvalidInput(parsed.issues);
  await writeSettings(context, preferences);
  return { status: 'committed' };
}
