export const MAX_ROSTER_BYTES = 5 * 1024 * 1024;
export const FILE_TOO_LARGE_MESSAGE = "This file is over 5 MB. Save only the roster, as CSV, and try again.";

export const MAX_ROW_COUNT = 5_000;
export const TOO_MANY_ROWS_MESSAGE = "This file has over 5,000 rows. Split it and import each part.";

/** Covers uploading the largest file on poor Wi-Fi, and saving its rows. */
export const IMPORT_TIMEOUT_SECONDS = 120;
