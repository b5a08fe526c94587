import { smoothShare, totalSmoothDistance, type SmoothDistance } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../ui/layout';
import { Bar } from '../../ui/Progress';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { useFigureText } from './useFigureText';

export function SmoothDistanceBar({ trips }: { trips: Partial<SmoothDistance>[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const share = smoothShare(trips);
  const { smoothKm, measuredKm } = totalSmoothDistance(trips);
  const name = t('progress.figure.smoothShare');
  const percent = useFigureText()('smoothShare', share);
  const distances = { smooth: format.distance(smoothKm), measured: format.distance(measuredKm) };
  const meaning = share === null ? t('scores.band.neutral') : t('progress.smoothPart', distances);
  return (
    <Column accessible aria-label={`${name}, ${percent}, ${meaning}`} gap="sm">
      <Row spreads wraps align="baseline">
        <Text variant="label">{name}</Text>
        <Text variant="title" isTabular>
          {percent}
        </Text>
      </Row>
      <Bar share={share ?? 0} />
      <Text variant="caption" color="textSoft">
        {meaning}
      </Text>
    </Column>
  );
}
