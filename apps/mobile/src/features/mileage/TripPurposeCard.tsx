import { countsAsMileage, PURPOSES, type Purpose } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TripRow } from '../../data/rows';
import { useAccount } from '../../runtime/hooks';
import { Card, ListCard } from '../../ui/Card';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useAction } from '../../ui/useAction';
import { PURPOSE_LOOK } from './purposeLook';

export function TripPurposeCard({ trip }: { trip: TripRow }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setPurpose = useAction(useAccount().setPurpose);
  const { id: tripId, purpose = null, note } = trip;
  return (
    <ListCard>
      {countsAsMileage(trip) && (
        <Card>
          <ChoiceChips<Purpose>
            label={t('mileage.purpose.label')}
            options={PURPOSES.map((value) => ({
              value,
              label: t(`mileage.purpose.${value}`),
              icon: PURPOSE_LOOK[value].icon,
            }))}
            value={purpose}
            onChange={(chosen) => setPurpose.run([tripId], chosen)}
          />
        </Card>
      )}
      <ListRow
        aria-label={note ? t('mileage.note.spoken', { note }) : undefined}
        leading={<Icon icon={NotebookPen} color="accent" />}
        title={note ?? t('mileage.note.add')}
        detail={t('mileage.note.hint')}
        onPress={() => navigation.navigate('TripNote', { tripId, note: note ?? '' })}
      />
    </ListCard>
  );
}
