import { writingLocale } from '@fleet/domain';

// Making a formatter costs far more than using one, and each row of a list uses several.
export const numberFormatter = madeOnce(
  (locale, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
);
export const dateFormatter = madeOnce(
  (locale, options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(locale, options),
);

type Make<Options, Formatter> = (locale: string, options: Options) => Formatter;

function madeOnce<Options, Formatter>(make: Make<Options, Formatter>): Make<Options, Formatter> {
  const formatters = new Map<string, Formatter>();
  return (locale, options) => {
    const key = JSON.stringify([locale, options]);
    const formatter = formatters.get(key) ?? make(writingLocale(locale), options);
    formatters.set(key, formatter);
    return formatter;
  };
}
