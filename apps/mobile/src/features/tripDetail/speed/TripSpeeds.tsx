import {
  decodeSpeedChart,
  KM_PER_UNIT,
  type DistanceUnit,
  type SpeedChart,
  type SpeedStep,
} from '@fleet/domain';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';
import { BoundLegend } from '../BoundLegend';
import { useEventName } from '../useEventName';
import { SpeedPlot, type SpeedPlotProps } from './SpeedPlot';

/** The scale ends on a multiple of this, in km/h or mph, so that its half is a round figure too. */
const SCALE_STEP = 20;
/** Larger figures would stray from their lines. */
const MAX_SCALE_TEXT = 1.3;

interface Props extends Omit<SpeedPlotProps, 'steps' | 'topKmh'> {
  chart: SpeedChart;
}

/** A trip's speed against the limit, from its start to its end. */
export function TripSpeeds({ chart, ...plot }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { startAt, endAt, timeZone } = plot.trip;
  const nameOf = useEventName(timeZone);
  const steps = useMemo(() => decodeSpeedChart(chart), [chart]);
  const topKmh = topOfScale(steps, format.unit);
  const chosen = plot.events.find(({ id }) => id === plot.chosenId);

  return (
    <Column style={styles.chart}>
      <Row spreads wraps gap="xs">
        <Text variant="captionStrong">{t(`tripDetail.speed.title.${format.unit}`)}</Text>
        {steps.some(({ limitKmh }) => limitKmh !== null) && (
          <BoundLegend label={t('tripDetail.speed.limit')} />
        )}
      </Row>
      <Row gap="xs" align="stretch">
        <SpeedPlot steps={steps} topKmh={topKmh} {...plot} />
        <Column aria-hidden align="flex-end" style={styles.scale}>
          {[topKmh, topKmh / 2, 0].map((kmh) => (
            <Text key={kmh} variant="tab" color="textSoft" maxFontSizeMultiplier={MAX_SCALE_TEXT}>
              {format.speedFigure(kmh)}
            </Text>
          ))}
        </Column>
      </Row>
      {chosen ? (
        <Text variant="captionStrong" isCentered>
          {nameOf(chosen)}
        </Text>
      ) : (
        <Row aria-hidden spreads>
          {[startAt, endAt].map((instant) => (
            <Text key={instant} variant="caption" color="textSoft">
              {format.time(instant, timeZone)}
            </Text>
          ))}
        </Row>
      )}
    </Column>
  );
}

function topOfScale(steps: SpeedStep[], unit: DistanceUnit): number {
  const values = steps.flatMap(({ speedKmh, limitKmh }) => [speedKmh ?? 0, limitKmh ?? 0]);
  const highest = Math.max(1, Math.round(Math.max(...values) / KM_PER_UNIT[unit]));
  return Math.ceil(highest / SCALE_STEP) * SCALE_STEP * KM_PER_UNIT[unit];
}

const styles = StyleSheet.create({
  scale: { justifyContent: 'space-between' },
  chart: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
