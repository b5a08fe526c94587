import { z } from 'zod';

/** Keypads offer a point or a comma. Three digits after one could be thousands, so that is refused. */
const PLAIN_NUMBER = /^\d+([.,]\d{0,2})?$/;

export const typedNumber = z
  .string()
  .trim()
  .regex(PLAIN_NUMBER, 'not_a_number')
  .transform((text) => Number(text.replace(',', '.')));
