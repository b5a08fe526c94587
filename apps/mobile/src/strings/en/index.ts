import { common } from './common';
import { driving } from './driving';
import { formats } from './formats';
import { scores } from './scores';
import { notifications } from './notifications';

/** Every word that the app shows. */
export const en = {
  common,
  driving,
  formats,
  notifications,
  scores,
} as const;
