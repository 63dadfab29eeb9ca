export const MAX_AMOUNT_MINOR = 1e12;
export const MILESTONE_TARGET_MULTIPLE = 10;
export const MAX_THRESHOLD_MINOR = MAX_AMOUNT_MINOR * MILESTONE_TARGET_MULTIPLE;
/** Keeps every sum of one currency an exact JavaScript integer. */
export const MAX_CURRENCY_TOTAL_MINOR = 1e15;

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;
export const MAX_PRESETS = 6;
export const MAX_REST_DAYS = 6;
export const MAX_BACKUP_MEGABYTES = 150;
export const MAX_CSV_MEGABYTES = 20;
export const MAX_CSV_ROWS = 100_000;

export const FIRST_YEAR = 1970;
export const LAST_YEAR = 2999;
