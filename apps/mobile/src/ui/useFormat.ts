import { createContext, useContext } from 'react';
import type { DateFormats } from '../strings/dateFormats';
import type { NumberFormats } from '../strings/numberFormats';

type Format = DateFormats & NumberFormats;

export const FormatContext = createContext<Format | null>(null);

/** Writes dates and numbers as the phone's settings ask. */
export function useFormat(): Format {
  const format = useContext(FormatContext);
  if (!format) throw new Error('useFormat needs a FormatProvider above it');
  return format;
}
