import type { DrivingEvent } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../strings/useFormat';
import { ListCard } from '../../ui/Card';
import { scoreLoweredBy } from '../../ui/score/scoreNames';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { FactRow } from './FactRow';

interface Props {
  event: DrivingEvent;
  timeZone: string;
  onClose(): void;
}

export function EventSheet({ event, timeZone, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, at, speedKmh, limitKmh, intensity, peakG, durationSec, cost } = event;
  return (
    <Sheet title={t(`driving.event.${type}`)} onClose={onClose}>
      <ListCard>
        <FactRow name={t('tripDetail.events.time')} value={format.time(at, timeZone)} />
        <FactRow
          name={t('tripDetail.events.speed')}
          value={speedKmh === null ? t('tripDetail.events.unknownSpeed') : format.speed(speedKmh)}
        />
        {limitKmh !== null && (
          <FactRow name={t('tripDetail.events.limit')} value={format.speed(limitKmh)} />
        )}
        <FactRow
          name={t('tripDetail.events.intensity')}
          value={t(`driving.intensity.${intensity}`)}
        />
        {peakG !== null && (
          <FactRow
            name={t('tripDetail.events.peak')}
            value={t('tripDetail.events.peakG', { value: format.number(peakG, 2) })}
          />
        )}
        {durationSec !== null && (
          <FactRow name={t('tripDetail.events.duration')} value={format.seconds(durationSec)} />
        )}
      </ListCard>
      <Text variant="detail" color="textSoft">
        {t(`tripDetail.events.costSentence.${scoreLoweredBy(type)}`, {
          points: format.number(cost, 1),
        })}
      </Text>
    </Sheet>
  );
}
