import * as v from 'valibot';

import {
  MAX_CATEGORY_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_REPEAT_INTERVAL,
  MAX_SNOOZE_MINUTES,
  MAX_TAG_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/constants/limits';
import type { ReminderDraft, RepeatFrequency, RepeatPattern } from '@/types/reminder';

export const REPEAT_FREQUENCIES: RepeatFrequency[] = [
  'hourly',
  'daily',
  'weekly',
  'monthly',
  'yearly',
  'weekdays',
];

/** NUL and unpaired surrogates, which do not survive storage as UTF-8 C strings. */
const UNSTORABLE_PATTERN = /[\0\ud800-\udfff]/gu;

function createTextSchema(
  label: string,
  minLength: 0 | 1,
  maxLength: number,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(`${label} must be text`),
    v.transform((text) => text.replace(UNSTORABLE_PATTERN, '').trim()),
    v.minLength(minLength, `${label} can’t be empty`),
    v.check(
      // A code point has one or two UTF-16 units, so most lengths are decided without iterating.
      (text) =>
        text.length <= maxLength || (text.length <= 2 * maxLength && [...text].length <= maxLength),
      `${label} can be up to ${maxLength} characters`,
    ),
  );
}

export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  const message = `Use a whole number from ${min} to ${max}`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

export const titleSchema = createTextSchema('Title', 1, MAX_TITLE_LENGTH);
export const notesSchema = createTextSchema('Notes', 0, MAX_NOTES_LENGTH);
export const categoryNameSchema = createTextSchema('Name', 1, MAX_CATEGORY_NAME_LENGTH);
export const tagNameSchema = createTextSchema('A tag', 1, MAX_TAG_NAME_LENGTH);
export const snoozeMinutesSchema = createIntegerSchema(1, MAX_SNOOZE_MINUTES);

export const repeatPatternEntries = {
  freq: v.picklist(REPEAT_FREQUENCIES, `Use one of: ${REPEAT_FREQUENCIES.join(', ')}`),
  interval: createIntegerSchema(1, MAX_REPEAT_INTERVAL),
  weekdays: v.optional(
    v.pipe(v.array(createIntegerSchema(0, 6)), v.maxLength(7, 'List each day once')),
  ),
};

export const WEEKDAYS_MESSAGE = 'Choose at least one day';

export function hasValidWeekdays({ freq, weekdays = [] }: RepeatPattern): boolean {
  return freq !== 'weekdays' || weekdays.length > 0;
}

const repeatPatternSchema = v.pipe(
  v.object(repeatPatternEntries),
  v.forward(
    v.check((pattern) => hasValidWeekdays(pattern), WEEKDAYS_MESSAGE),
    ['weekdays'],
  ),
);

/** The draft fields that hold typed input. */
export const draftInputSchema = v.partial(
  v.object({
    title: titleSchema,
    notes: notesSchema,
    repeat: v.nullable(repeatPatternSchema),
    tagNames: v.array(tagNameSchema),
  }),
);

/** Messages by field name. */
export type FieldErrors = Partial<Record<string, string>>;

export interface InvalidInput {
  status: 'invalid';
  errors: FieldErrors;
}

/** Reports the first issue of each field, under the innermost property name of its path. */
export function toInvalidInput(issues: v.BaseIssue<unknown>[]): InvalidInput {
  const errors: FieldErrors = {};
  for (const { path = [], message } of issues) {
    errors[String(path.filter(({ type }) => type !== 'array').at(-1)?.key)] ??= message;
  }
  return { status: 'invalid', errors };
}

export function listDraftErrors(draft: ReminderDraft): FieldErrors {
  return toInvalidInput(v.safeParse(draftInputSchema, draft).issues ?? []).errors;
}
