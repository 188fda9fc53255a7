import * as v from 'valibot';

import { quoteText } from '@/utils/text';

import { backupSchema, type Backup } from './backup-schema';

export interface InvalidBackup {
  status: 'invalid';
  /** One sentence for the user. */
  cause: string;
}

const RECORD_NAMES: Record<string, string> = {
  reminders: 'Reminder',
  categories: 'Category',
  tags: 'Tag',
  reminderTags: 'Tag link',
};

function describeRecord(listName: string, index: number, record: unknown): string {
  const { title, name } = Object(record) as { title?: unknown; name?: unknown };
  const label = title ?? name;
  return `${RECORD_NAMES[listName]} ${index + 1}${typeof label === 'string' && label ? ` (${quoteText(label)})` : ''}`;
}

function describeIssue({ path, message }: v.BaseIssue<unknown>): string {
  const [list, record, ...fields] = path ?? [];
  if (!list || (list.key === 'formatVersion' && list.value === undefined))
    return 'The file wasn’t exported by Punctual.';
  if (!record) return `${String(list.key)}: ${message}.`;
  const field = fields.flatMap(({ type, key }) => (type === 'array' ? [] : String(key))).join('.');
  return `${describeRecord(String(list.key), Number(record.key), record.value)}${field && `, ${field}`}: ${message}.`;
}

/** The message for a missing property or a wrong container. It never quotes the input. */
function describeShapeIssue({ input, type }: v.BaseIssue<unknown>): string {
  if (input === undefined) return 'Missing';
  return type === 'array' ? 'Must be a list' : 'Must be a record';
}

function findDuplicateId(backup: Backup): string | undefined {
  for (const listName of ['reminders', 'categories', 'tags'] as const) {
    const seenIds = new Set<string>();
    for (const [index, record] of backup[listName].entries()) {
      if (seenIds.has(record.id))
        return `${describeRecord(listName, index, record)}, id: Used twice.`;
      seenIds.add(record.id);
    }
  }
}

export function parseBackup(
  bytes: Uint8Array,
): { status: 'valid'; backup: Backup } | InvalidBackup {
  if (bytes.length === 0) return { status: 'invalid', cause: 'The file is empty.' };
  let text: string;
  let json: unknown;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return { status: 'invalid', cause: 'The file isn’t text in the UTF-8 encoding.' };
  }
  try {
    json = JSON.parse(text);
  } catch {
    return { status: 'invalid', cause: 'The file is cut off or isn’t JSON.' };
  }
  const result = v.safeParse(backupSchema, json, { abortEarly: true, message: describeShapeIssue });
  if (!result.success) return { status: 'invalid', cause: describeIssue(result.issues[0]) };
  const cause = findDuplicateId(result.output);
  return cause ? { status: 'invalid', cause } : { status: 'valid', backup: result.output };
}
