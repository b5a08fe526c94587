import { middleOfTrace, TRACE_SEC, tracePanels } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedEvent } from '../../../replies';
import { Card } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { TracePanel } from './TracePanel';

export function TraceChart({ event }: { event: SharedEvent }): ReactNode {
  return (
    <Card>
      {tracePanels(event).map((panel) => (
        <TracePanel key={panel.name} panel={panel} />
      ))}
      <TimeAxis middle={middleOfTrace(event)} />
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
