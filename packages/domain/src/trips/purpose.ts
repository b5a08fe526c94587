import { z } from 'zod';
import { lineOfText } from '../text/lineOfText.ts';

export const PURPOSES = ['business', 'private'] as const;
export type Purpose = (typeof PURPOSES)[number];

export const TRIP_NOTE_LENGTH = { min: 1, max: 200 };

export const tripPurposeSchema = z.object({ purpose: z.enum(PURPOSES) });
export const tripNoteSchema = z.object({ note: lineOfText(TRIP_NOTE_LENGTH).nullable() });
