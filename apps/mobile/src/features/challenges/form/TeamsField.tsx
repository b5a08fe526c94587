import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../ui/ChoiceChips';
import { Field } from '../../../ui/Field';
import { Row } from '../../../ui/layout';
import { useProfile } from '../../useProfile';
import type { ChallengeControl } from './useChallengeEditor';

interface Props {
  control: ChallengeControl;
  hasEntrants: boolean;
}

/** Who may join. A company with no teams has no such choice. */
export function TeamsField({ control, hasEntrants }: Props): ReactNode {
  const { t } = useTranslation();
  const { managedTeams = [], isLimitedToTeams } = useProfile();
  const { field, fieldState } = useController({ control, name: 'teamIds' });
  const { value: teamIds, onChange } = field;
  if (managedTeams.length === 0 && teamIds === null) return null;

  const words = t('challenges.form.fields.teams', { returnObjects: true });
  const isChosen = (id: string): boolean => teamIds?.includes(id) ?? false;
  const toggle = (pressedId: string): void =>
    onChange(managedTeams.map(({ id }) => id).filter((id) => isChosen(id) !== (id === pressedId)));
  return (
    <Field
      label={words.label}
      hint={hasEntrants ? words.hint : undefined}
      error={fieldState.error && words.noneChosen}
    >
      <Row role="group" aria-label={words.label} wraps>
        {!isLimitedToTeams && (
          <Chip
            role="checkbox"
            label={words.wholeCompany}
            isChosen={teamIds === null}
            onPress={() => onChange(null)}
          />
        )}
        {managedTeams.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isChosen={isChosen(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </Row>
    </Field>
  );
}
