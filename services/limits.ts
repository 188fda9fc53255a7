import { FREE_ACTIVE_REMINDER_LIMIT, FREE_CATEGORY_LIMIT } from '@/constants/limits';
import type { ProFeature, ProRequired } from '@/types/billing';
import type { SqlConnection } from '@/types/database';
import type { ReminderDraft } from '@/types/reminder';

import { selectReminderCount } from './database/list-repository';
import { selectSettings } from './database/settings-repository';

/** Null when the action is allowed. */
type LimitCheck = Promise<ProRequired | null>;

export async function checkProFeature(connection: SqlConnection, feature: ProFeature): LimitCheck {
  const { isPro } = await selectSettings(connection);
  return isPro ? null : { status: 'proRequired', feature };
}

export async function checkReminderLimit(
  connection: SqlConnection,
  addedCount: number,
): LimitCheck {
  const refusal = addedCount > 0 ? await checkProFeature(connection, 'reminderLimit') : null;
  if (!refusal) return null;
  const activeCount = await selectReminderCount(connection, { status: 'active' });
  return activeCount + addedCount > FREE_ACTIVE_REMINDER_LIMIT ? refusal : null;
}

export async function checkCategoryLimit(
  connection: SqlConnection,
  categoryCount: number,
): LimitCheck {
  return categoryCount < FREE_CATEGORY_LIMIT ? null : checkProFeature(connection, 'categoryLimit');
}

export async function checkDraftFeatures(
  connection: SqlConnection,
  fields: Partial<ReminderDraft>,
): LimitCheck {
  if (fields.repeat) return checkProFeature(connection, 'repeat');
  if (fields.tagNames?.length) return checkProFeature(connection, 'tags');
  return fields.icon || fields.color ? checkProFeature(connection, 'style') : null;
}
