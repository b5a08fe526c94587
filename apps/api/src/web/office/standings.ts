/** Until a person has set the app up, their standing is the state of their invitation. */
export const STANDINGS = ['active', 'sent', 'sending', 'refused', 'deactivated'] as const;
export type Standing = (typeof STANDINGS)[number];
