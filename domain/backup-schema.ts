import * as v from 'valibot';

import { isKnownTimezone } from '@/utils/timezone';
import { parseWallClock, serializeWallClock } from '@/utils/wall-clock';

import {
  categoryNameSchema,
  createIntegerSchema,
  hasValidWeekdays,
  notesSchema,
  repeatPatternEntries,
  tagNameSchema,
  titleSchema,
  WEEKDAYS_MESSAGE,
} from './validation';

export const BACKUP_FORMAT_VERSION = 1;

const ISO_INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:?\d\d)$/;
const INSTANT_MESSAGE = 'Use UTC milliseconds, or an ISO 8601 time with an offset';

/** `Date.parse` accepts 30 February, so the text must survive a round trip. */
function isRealWallClock(text: string): boolean {
  const wallClock = parseWallClock(text);
  return !Number.isNaN(wallClock) && serializeWallClock(wallClock) === text;
}

function parseInstant(value: unknown): unknown {
  const isIsoText =
    typeof value === 'string' &&
    ISO_INSTANT_PATTERN.test(value) &&
    isRealWallClock(value.slice(0, 16));
  return isIsoText ? Date.parse(value) : value;
}

/** Reads null as an absent property. */
function createOptionalSchema<Output>(
  schema: v.GenericSchema<unknown, Output>,
): v.OptionalSchema<v.GenericSchema<unknown, Output | undefined>, undefined> {
  return v.optional(
    v.pipe(
      v.nullable(schema),
      v.transform((value) => value ?? undefined),
    ),
  );
}

const instantSchema = v.pipe(
  v.unknown(),
  v.transform(parseInstant),
  v.number(INSTANT_MESSAGE),
  v.integer(INSTANT_MESSAGE),
  v.minValue(Date.UTC(1000, 0), INSTANT_MESSAGE),
  v.maxValue(Date.UTC(9000, 0), INSTANT_MESSAGE),
);
const textSchema = v.string('Must be text');
const idSchema = v.pipe(
  textSchema,
  v.regex(/^[\w-]{1,64}$/, 'Use up to 64 letters, digits, hyphens or underscores'),
);
const colorSchema = v.pipe(textSchema, v.hexColor('Use a color such as #2F7FDB'));

const repeatRuleSchema = v.pipe(
  v.object({
    ...repeatPatternEntries,
    weekdays: createOptionalSchema(repeatPatternEntries.weekdays),
    anchorDay: createOptionalSchema(createIntegerSchema(1, 31)),
    anchorDateTime: createOptionalSchema(
      v.pipe(textSchema, v.check(isRealWallClock, 'Use the form YYYY-MM-DDTHH:mm')),
    ),
  }),
  v.forward(
    v.check((rule) => hasValidWeekdays(rule), WEEKDAYS_MESSAGE),
    ['weekdays'],
  ),
);

const reminderSchema = v.pipe(
  v.object({
    id: idSchema,
    title: titleSchema,
    notes: v.nullish(notesSchema, ''),
    dueAt: instantSchema,
    timezone: v.pipe(textSchema, v.check(isKnownTimezone, 'Unknown time zone')),
    status: v.picklist(['active', 'completed'], 'Use active or completed'),
    completedAt: v.nullish(instantSchema, null),
    categoryId: v.nullish(textSchema, null),
    icon: v.nullish(idSchema, null),
    color: v.nullish(colorSchema, null),
    repeatRule: v.nullish(repeatRuleSchema, null),
    snoozedUntil: v.nullish(instantSchema, null),
    sourceReminderId: v.nullish(idSchema, null),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  }),
  v.forward(
    v.check(
      ({ status, completedAt }) => (status === 'active') === (completedAt === null),
      'A completed reminder needs this time, and an active one can’t have it',
    ),
    ['completedAt'],
  ),
);

const categorySchema = v.object({
  id: idSchema,
  name: categoryNameSchema,
  color: colorSchema,
  sortOrder: createIntegerSchema(0, 1_000_000),
  createdAt: instantSchema,
});

export const backupSchema = v.object({
  formatVersion: v.literal(BACKUP_FORMAT_VERSION, ({ input }) =>
    typeof input === 'number' && input > BACKUP_FORMAT_VERSION
      ? 'A newer version of Punctual made this file. Update the app to import it'
      : 'Unknown version',
  ),
  // A file whose instants are in seconds would otherwise import with every reminder due in 1970.
  exportedAt: v.pipe(instantSchema, v.minValue(Date.UTC(1971, 0), INSTANT_MESSAGE)),
  reminders: v.array(reminderSchema),
  categories: v.array(categorySchema),
  tags: v.array(v.object({ id: idSchema, name: tagNameSchema })),
  reminderTags: v.array(v.object({ reminderId: idSchema, tagId: idSchema })),
});

export type Backup = v.InferOutput<typeof backupSchema>;
