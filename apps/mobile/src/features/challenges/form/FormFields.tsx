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
import { Field } from '../../../ui/Field';
import { FormChoice } from '../../../ui/form/FormChoice';
import { FormTextField } from '../../../ui/form/FormTextField';
import { useProblemText } from '../../../ui/form/useProblemText';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { metricName } from '../metricName';
import { useCompanyTime } from '../useChallenges';
import { TeamsField } from './TeamsField';
import { NO_LIMIT } from './typedChallenge';
import type { ChallengeControl } from './useChallengeEditor';

const SET_ASIDE_LIMITS = [0.1, 0.2, 0.3, 0.5];

interface Props {
  control: ChallengeControl;
  saved: Challenge | undefined;
}

export function FormFields({ control, saved }: Props): ReactNode {
  const { t } = useTranslation();
  const { unit, percent } = useFormat();
  const { today } = useCompanyTime();
  const words = t('challenges.form.fields', { returnObjects: true });
  const limits = [
    ...SET_ASIDE_LIMITS.map((share) => ({ value: String(share), label: percent(share) })),
    { value: NO_LIMIT, label: t('challenges.form.noLimit') },
  ];
  const datesHint = t('challenges.form.datesHint', { days: MAX_CHALLENGE_DAYS });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        limits={CHALLENGE_TITLE_LENGTH}
        {...words.title}
      />
      <TeamsField control={control} hasEntrants={Boolean(saved?.participants)} />
      <MetricAndStart control={control} saved={saved} />
      <FormDate control={control} name="endDate" earliest={today} hint={datesHint} />
      <FormTextField
        control={control}
        name="minDistance"
        limits={{ max: Math.floor(MAX_CHALLENGE_DISTANCE_KM / KM_PER_UNIT[unit]) }}
        inputMode="decimal"
        label={words.minDistance.label[unit]}
        hint={words.minDistance.hint}
      />
      <FormChoice
        control={control}
        name="maxSetAsideShare"
        options={limits}
        {...words.maxSetAsideShare}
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

/** Both are fixed once the challenge is running. */
function MetricAndStart({ control, saved }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { today } = useCompanyTime();
  const words = t('challenges.form.fields', { returnObjects: true });
  const metrics = CHALLENGE_METRICS.map((value) => ({ value, label: metricName(t, value) }));
  if (saved?.status === 'active') {
    return (
      <>
        <Field label={words.metric.label}>
          <Text color="textSoft">{metricName(t, saved.metric)}</Text>
        </Field>
        <Field label={words.startDate.label}>
          <Text color="textSoft">{format.day(saved.startDate)}</Text>
        </Field>
      </>
    );
  }
  return (
    <>
      <FormChoice control={control} name="metric" options={metrics} {...words.metric} />
      <FormDate control={control} name="startDate" earliest={today} />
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
