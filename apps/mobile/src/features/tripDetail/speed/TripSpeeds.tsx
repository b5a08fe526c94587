import { decodeSpeedChart, type SpeedChart } from '@fleet/domain';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';
import { BoundLegend } from '../BoundLegend';
import { useEventName } from '../useEventName';
import { fastestOf } from './fastestOf';
import { SpeedPlot, type SpeedPlotProps } from './SpeedPlot';

interface Props extends Omit<SpeedPlotProps, 'steps'> {
  chart: SpeedChart;
}

/** A trip's speed against the limit, from its start to its end. */
export function TripSpeeds({ chart, ...plot }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { startAt, endAt, timeZone } = plot.trip;
  const nameOf = useEventName(timeZone);
  const steps = useMemo(() => decodeSpeedChart(chart), [chart]);
  const chosen = plot.events.find(({ id }) => id === plot.chosenId);

  return (
    <Column style={styles.chart}>
      <Row spreads wraps gap="xs">
        <Text variant="captionStrong">
          {t('tripDetail.speed.top', { speed: format.speed(fastestOf(steps).speedKmh ?? 0) })}
        </Text>
        {steps.some(({ limitKmh }) => limitKmh !== null) && (
          <BoundLegend label={t('tripDetail.speed.limit')} />
        )}
      </Row>
      <SpeedPlot steps={steps} {...plot} />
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

const styles = StyleSheet.create({
  chart: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
