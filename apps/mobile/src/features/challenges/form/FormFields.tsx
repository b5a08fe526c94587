import {
  CHALLENGE_METRICS,
  CHALLENGE_TITLE_LENGTH,
  KM_PER_UNIT,
  MAX_CHALLENGE_DAYS,
  MAX_CHALLENGE_DISTANCE_KM,
  REWARD_TEXT_LENGTH,
  type IsoDate,
} from '@fleet/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../replies';
import { DateField } from '../../../ui/DateField';
import { FormChoice } from '../../../ui/form/FormChoice';
import { FormTextField } from '../../../ui/form/FormTextField';
import { useProblemText } from '../../../ui/form/useProblemText';
import { useFormat } from '../../../ui/useFormat';
import { useCompanyTime } from '../useChallenges';
import type { ChallengeControl } from './useChallengeEditor';

interface Props {
  control: ChallengeControl;
  saved: Challenge | undefined;
}

export function FormFields({ control, saved }: Props): ReactNode {
  const { t } = useTranslation();
  const { unit } = useFormat();
  const { today, timeZone } = useCompanyTime();
  const words = t('challenges.form.fields', { returnObjects: true });
  const metrics = CHALLENGE_METRICS.map((value) => ({
    value,
    label: t(`challenges.metric.${value}`),
  }));
  const earliest = saved?.status === 'active' ? saved.startDate : today;
  const datesHint = t('challenges.form.datesHint', { timeZone, days: MAX_CHALLENGE_DAYS });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        limits={CHALLENGE_TITLE_LENGTH}
        {...words.title}
      />
      <FormChoice control={control} name="metric" options={metrics} {...words.metric} />
      <FormDate control={control} name="startDate" earliest={earliest} />
      <FormDate control={control} name="endDate" earliest={today} hint={datesHint} />
      <FormTextField
        control={control}
        name="minDistance"
        limits={{ max: Math.floor(MAX_CHALLENGE_DISTANCE_KM / KM_PER_UNIT[unit]) }}
        inputMode="decimal"
        label={words.minDistance.label[unit]}
        hint={words.minDistance.hint}
      />
      <FormTextField
        control={control}
        name="rewardText"
        limits={REWARD_TEXT_LENGTH}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        {...words.rewardText}
      />
    </>
  );
}

interface FormDateProps {
  control: ChallengeControl;
  name: 'startDate' | 'endDate';
  earliest: IsoDate;
  hint?: string;
}

function FormDate({ control, name, ...rest }: FormDateProps): ReactNode {
  const { t } = useTranslation();
  // A new start date can put the end date right, or wrong.
  const { field, fieldState } = useController({ control, name, rules: { deps: 'endDate' } });
  const { value, onChange } = field;
  const error = useProblemText(fieldState.error, { max: MAX_CHALLENGE_DAYS });
  return (
    <DateField
      label={t(`challenges.form.fields.${name}.label`)}
      value={value}
      onChange={onChange}
      error={error}
      {...rest}
    />
  );
}
