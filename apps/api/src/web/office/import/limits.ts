export const MAX_FILE_MB = 5;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
export const MAX_PEOPLE = 20_000;
/** Some exports leave an empty line after each person. */
export const MAX_LINES = 50_000;
export const MAX_LINE_LENGTH = 10_000;
/** How far down the header may be, under titles. */
export const MAX_HEADER_ROW = 30;
export const MAX_COLUMNS = 1000;
