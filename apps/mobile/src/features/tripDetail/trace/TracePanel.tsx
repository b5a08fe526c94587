import type { TracePanel as Panel } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { BoundLegend } from '../BoundLegend';
import { TraceLine } from './TraceLine';

/** One quantity of a trace. A screen reader gets it as a sentence. */
export function TracePanel({ panel }: { panel: Panel }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { summary, bound } = panel;
  const name = t(`tripDetail.trace.name.${panel.name}`);
  if (!summary) {
    return (
      <Text variant="detail" color="textSoft">
        {t('tripDetail.trace.notMeasured', { name })}
      </Text>
    );
  }

  const isSpeed = panel.name === 'speed';
  const withUnit = (value: number): string =>
    isSpeed
      ? format.speed(value)
      : t('tripDetail.events.peakG', { value: format.number(value, 2) });
  const heading =
    'peak' in summary
      ? t('tripDetail.trace.withPeak', { name, peak: withUnit(summary.peak) })
      : t('tripDetail.trace.fromTo', {
          name,
          first: withUnit(summary.first),
          last: withUnit(summary.last),
        });
  const boundName = isSpeed ? 'limit' : 'threshold';
  const legend =
    bound === null ? null : t(`tripDetail.trace.${boundName}`, { value: withUnit(bound) });
  return (
    <Column accessible role="img" aria-label={legend ? `${heading}. ${legend}` : heading} gap="xs">
      <Row spreads wraps gap="xs">
        <Text variant="captionStrong">{heading}</Text>
        {legend !== null && <BoundLegend label={legend} />}
      </Row>
      <TraceLine {...panel} />
    </Column>
  );
}
