import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedEvent } from '../../replies';
import { ListCard } from '../../ui/Card';
import { FactRow } from '../../ui/FactRow';
import { useFormat } from '../../ui/useFormat';

export function EventFacts({
  event,
  timeZone,
}: {
  event: SharedEvent;
  timeZone: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { at, speedKmh, limitKmh, limitSource = 'road', intensity, peakG, durationSec } = event;
  return (
    <ListCard>
      <FactRow title={t('tripDetail.events.time')} value={format.time(at, timeZone)} />
      <FactRow
        title={t('tripDetail.events.speed')}
        value={speedKmh === null ? t('tripDetail.events.unknownSpeed') : format.speed(speedKmh)}
      />
      {limitKmh !== null && (
        <FactRow
          title={t(`tripDetail.events.limit.${limitSource}`)}
          value={format.speed(limitKmh)}
        />
      )}
      <FactRow
        title={t('tripDetail.events.intensity')}
        value={t(`driving.intensity.${intensity}`)}
      />
      {peakG !== null && (
        <FactRow
          title={t('tripDetail.events.peak')}
          value={t('tripDetail.events.peakG', { value: format.number(peakG, 2) })}
        />
      )}
      {durationSec !== null && (
        <FactRow title={t('tripDetail.events.duration')} value={format.seconds(durationSec)} />
      )}
    </ListCard>
  );
}
