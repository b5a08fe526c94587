/** Holds the app's `APP_VERSION`, on every call. */
export const APP_VERSION_HEADER = 'app-version';

/** The first release sends no header. */
export const FIRST_APP_VERSION = 1;

/**
 * Raised whenever the app learns to read more of a reply, such as a new field or kind of event.
 * A phone whose version has changed pulls everything again, old trips as they are wanted.
 */
export const APP_VERSION = 3;
