import { notifications } from './notifications';

/** Every word that the app shows. */
export const en = {
  notifications,
} as const;
