import * as v from 'valibot';

import { createInsertion, createUpdate } from '@/domain/reminder-changes';
import { applyDraftChanges, createBlankReminder } from '@/domain/reminder-draft';
import { draftInputSchema, toInvalidInput, type InvalidInput } from '@/domain/validation';
import type { ProRequired } from '@/types/billing';
import type { SqlConnection } from '@/types/database';
import type { Reminder, ReminderDraft } from '@/types/reminder';

import type { ServiceContext } from '../context';
import { selectRemindersById } from '../database/reminder-repository';
import { resolveTagIds } from '../database/tag-repository';
import { checkDraftFeatures, checkProFeature, checkReminderLimit } from '../limits';
import { commitChanges, type Commit } from './commit';

export type Confirmation = 'pastTime' | 'dropRepeat';

/** A new reminder has a whole draft. An edit has an `id` and only the fields that changed. */
type SaveRequest = { confirmations?: Confirmation[] } & (
  { id?: undefined; fields: ReminderDraft } | { id: string; fields: Partial<ReminderDraft> }
);

type SaveRefusal =
  | ProRequired
  | { status: 'needsConfirmation'; confirmation: Confirmation }
  | { status: 'notFound' };

async function listRequiredConfirmations(
  connection: SqlConnection,
  stored: Reminder | undefined,
  { dueAt }: Partial<ReminderDraft>,
  now: number,
): Promise<Confirmation[]> {
  if (stored?.status === 'completed') return [];
  const confirmations: Confirmation[] = [];
  if (stored?.repeatRule && (await checkProFeature(connection, 'repeat'))) {
    confirmations.push('dropRepeat');
  }
  if (dueAt !== undefined && dueAt !== stored?.dueAt && dueAt <= now)
    confirmations.push('pastTime');
  return confirmations;
}

export async function saveReminder(
  context: ServiceContext,
  { id, fields, confirmations = [] }: SaveRequest,
): Promise<Commit | InvalidInput | SaveRefusal> {
  const parsed = v.safeParse(draftInputSchema, fields);
  if (!parsed.success) return toInvalidInput(parsed.issues);
  const { tagNames, ...changes } = { ...fields, ...parsed.output };
  const { timezone } = context.getRegionalSettings();

  return commitChanges<SaveRefusal>(context, async (connection, now) => {
    const [stored] = id === undefined ? [] : await selectRemindersById(connection, [id]);
    if (id !== undefined && !stored) return { status: 'notFound' };
    const refusal =
      (await checkReminderLimit(connection, stored ? 0 : 1)) ??
      (await checkDraftFeatures(connection, fields));
    if (refusal) return refusal;

    const required = await listRequiredConfirmations(connection, stored, changes, now);
    const confirmation = required.find((candidate) => !confirmations.includes(candidate));
    if (confirmation) return { status: 'needsConfirmation', confirmation };
    if (required.includes('dropRepeat')) changes.repeat = null;

    const base = stored ?? createBlankReminder(context.generateId(), timezone, now);
    const reminder = applyDraftChanges(base, changes, timezone);
    if (tagNames) reminder.tagIds = await resolveTagIds(connection, tagNames, context.generateId);
    return [[stored ? createUpdate(stored, reminder, now) : createInsertion(reminder)]];
  });
}
