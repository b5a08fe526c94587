import { mileageKm } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListCard } from '../../../ui/Card';
import { FactRow } from '../../../ui/FactRow';
import { Column } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { PurposeTag } from '../PurposeTag';
import type { Mileage } from '../useMileage';
import { useMileageWords } from '../useMileageWords';

export function MonthTotals({ mileage }: { mileage: Mileage }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useMileageWords();
  const { month, trips, vehicles } = mileage;
  const business = trips.filter(({ purpose }) => purpose === 'business');
  const own = trips.filter(({ purpose }) => purpose === 'private');
  const total = words.total(vehicles);
  const count =
    trips.length > 0 ? t('mileage.trips', { count: business.length }) : t('mileage.noTrips');
  return (
    <Section footnote={t('mileage.whatCounts')}>
      <ListCard>
        <Card accessible aria-label={[t('mileage.purpose.business'), total, count].join(', ')}>
          <Column gap="xs" align="flex-start">
            <PurposeTag purpose="business" />
            <Text variant="largeTitle">{total}</Text>
            <Text variant="detail" color="textSoft">
              {count}
            </Text>
          </Column>
        </Card>
        {vehicles
          .filter(({ recordedKm }) => recordedKm > 0)
          .map((line) => (
            <FactRow
              key={line.vehicleId}
              title={words.vehicleName(line)}
              detail={line.vehicle?.plate ?? undefined}
              value={words.total([line])}
            />
          ))}
      </ListCard>
      {trips.length > 0 && (
        <ListCard>
          <FactRow
            title={t('mileage.purpose.private')}
            detail={t('mileage.trips', { count: own.length })}
            value={words.total([{ recordedKm: mileageKm(own) }])}
          />
          <ListRow
            title={t('mileage.sort.title')}
            titleColor="accent"
            onPress={() => navigation.navigate('SortTrips', { month })}
          />
        </ListCard>
      )}
    </Section>
  );
}
