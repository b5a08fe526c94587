import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../useFormat';

/** The bounds that a field's schema holds, for its messages to quote. */
export interface Limits {
  min?: number;
  max: number;
}

/** Puts the code of a field's error into words. */
export function useProblemText(error: FieldError | undefined, limits: Limits): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  if (!error) return undefined;
  return t(`forms.problem.${error.message}`, {
    count: limits.min,
    max: format.number(limits.max),
    defaultValue: t('forms.problem.other'),
  });
}
