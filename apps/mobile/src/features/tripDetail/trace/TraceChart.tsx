import { HARSH_THRESHOLDS_G, isHarsh, TRACE_SEC } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedEvent } from '../../../replies';
import { Card } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { scoreLoweredBy } from '../../../ui/score/scoreNames';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { TracePanel } from './TracePanel';

const LEAST_TOP = { kmh: 50, g: 0.4 };

export function TraceChart({ event }: { event: SharedEvent }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { type, trace, limitKmh } = event;
  return (
    <Card>
      <TracePanel
        name={t('tripDetail.trace.speed')}
        readings={trace.speedKmh}
        bound={limitKmh}
        boundName="limit"
        leastTop={LEAST_TOP.kmh}
        withUnit={format.speed}
      />
      <TracePanel
        name={t(`tripDetail.trace.force.${isHarsh(type) ? type : 'any'}`)}
        readings={trace.forceCentiG.map((centiG) => (centiG === null ? null : centiG / 100))}
        bound={isHarsh(type) ? HARSH_THRESHOLDS_G[type] : null}
        boundName="threshold"
        leastTop={LEAST_TOP.g}
        withUnit={(g) => t('tripDetail.events.peakG', { value: format.number(g, 2) })}
      />
      <TimeAxis middle={scoreLoweredBy(type) === 'safety' ? 'peak' : 'start'} />
    </Card>
  );
}

function TimeAxis({ middle }: { middle: 'peak' | 'start' }): ReactNode {
  const { t } = useTranslation();
  const time = useFormat().seconds(TRACE_SEC / 2);
  const ticks = [
    { align: 'flex-start', label: t('tripDetail.trace.before', { time }) },
    { align: 'center', label: t(`tripDetail.trace.${middle}`) },
    { align: 'flex-end', label: t('tripDetail.trace.after', { time }) },
  ] as const;
  return (
    <Row aria-hidden>
      {ticks.map(({ align, label }) => (
        <Column key={align} fills align={align}>
          <Text variant="caption" color="textSoft">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
