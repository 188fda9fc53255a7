export const FREE_ACTIVE_REMINDER_LIMIT = 25;
export const FREE_CATEGORY_LIMIT = 3;

/** Text lengths count Unicode code points. */
export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 1000;
export const MAX_CATEGORY_NAME_LENGTH = 40;
export const MAX_TAG_NAME_LENGTH = 30;

export const MAX_REPEAT_INTERVAL = 99;
export const MAX_SNOOZE_MINUTES = 120;

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;
