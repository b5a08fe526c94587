import { tripContexts, type TripConditions } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CONTEXT_ICONS } from '../../ui/icons';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/Tag';

export function ContextTags({ trip }: { trip: TripConditions }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wraps>
      {tripContexts(trip).map((context) => (
        <Tag key={context} icon={CONTEXT_ICONS[context]} label={t(`driving.context.${context}`)} />
      ))}
      {trip.weather === 'unknown' && <Tag label={t('tripDetail.unknownWeather')} />}
      {trip.traffic === 'unknown' && <Tag label={t('tripDetail.unknownTraffic')} />}
    </Row>
  );
}
