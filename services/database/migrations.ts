/**
 * Entry `n` upgrades a database from `user_version` n to n + 1. Released entries never change.
 * `nameKey` and `searchText` hold normalized text, because SQLite folds case for ASCII only.
 */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE categories (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL UNIQUE,
    color TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  );
  CREATE TABLE reminders (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    notes TEXT NOT NULL,
    dueAt INTEGER NOT NULL,
    timezone TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('active', 'completed')),
    completedAt INTEGER CHECK ((completedAt IS NULL) = (status = 'active')),
    categoryId TEXT REFERENCES categories (id) ON DELETE SET NULL,
    icon TEXT,
    color TEXT,
    repeatRule TEXT,
    snoozedUntil INTEGER,
    sourceReminderId TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    searchText TEXT NOT NULL
  );
  CREATE TABLE tags (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL UNIQUE,
    searchText TEXT NOT NULL
  );
  CREATE TABLE reminderTags (
    reminderId TEXT NOT NULL REFERENCES reminders (id) ON DELETE CASCADE,
    tagId TEXT NOT NULL REFERENCES tags (id) ON DELETE CASCADE,
    PRIMARY KEY (reminderId, tagId)
  ) WITHOUT ROWID;
  CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL) WITHOUT ROWID;

  CREATE INDEX activeByDueTime ON reminders (dueAt, createdAt) WHERE status = 'active';
  CREATE INDEX remindersByCategory ON reminders (categoryId, status, dueAt, createdAt);
  CREATE INDEX completedByTime ON reminders (completedAt) WHERE status = 'completed';
  CREATE INDEX completedByCategory ON reminders (categoryId, status, completedAt)
    WHERE status = 'completed';
  CREATE INDEX repeatingByDueTime ON reminders (dueAt)
    WHERE status = 'active' AND repeatRule IS NOT NULL;
  CREATE INDEX snoozedByTime ON reminders (snoozedUntil) WHERE snoozedUntil IS NOT NULL;
  CREATE INDEX historyBySeries ON reminders (sourceReminderId, completedAt, dueAt)
    WHERE sourceReminderId IS NOT NULL;
  CREATE INDEX reminderTagsByTag ON reminderTags (tagId);
  `,
];
