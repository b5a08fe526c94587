/** A tip needs this many scored trips in this many days. */
export const COACHING_MIN_TRIPS = 5;
export const COACHING_WINDOW_DAYS = 28;
