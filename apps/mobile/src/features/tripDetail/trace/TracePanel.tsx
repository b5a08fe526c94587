import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Line, Svg } from 'react-native-svg';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { BOUND_LINE, TraceLine, type TraceLineProps } from './TraceLine';

interface Props extends TraceLineProps {
  name: string;
  boundName: 'limit' | 'threshold';
  withUnit(value: number): string;
}

/** One quantity of a trace. A screen reader gets it as a sentence. */
export function TracePanel({ name, boundName, withUnit, ...line }: Props): ReactNode {
  const { t } = useTranslation();
  const { readings, bound } = line;
  const known = readings.filter((reading) => reading !== null);
  if (known.length === 0) {
    return (
      <Text variant="detail" color="textSoft">
        {t('tripDetail.trace.notMeasured', { name })}
      </Text>
    );
  }

  const first = withUnit(known[0]);
  const last = withUnit(known[known.length - 1]);
  const highest = withUnit(Math.max(...known));
  const spoken = t('tripDetail.trace.spoken', { name, first, last, highest });
  const legend =
    bound === null ? null : t(`tripDetail.trace.${boundName}`, { value: withUnit(bound) });
  return (
    <Column accessible role="img" aria-label={legend ? `${spoken} ${legend}.` : spoken} gap="xs">
      <Row spreads wraps gap="xs">
        <Text variant="captionStrong">{t('tripDetail.trace.upTo', { name, highest })}</Text>
        {legend !== null && <BoundLegend label={legend} />}
      </Row>
      <TraceLine {...line} />
    </Column>
  );
}

function BoundLegend({ label }: { label: string }): ReactNode {
  const colors = useColors();
  return (
    <Row gap="xs">
      <Svg width={18} height={4}>
        <Line x2={18} y1={2} y2={2} stroke={colors.poorMark} {...BOUND_LINE} />
      </Svg>
      <Text variant="caption" color="textSoft">
        {label}
      </Text>
    </Row>
  );
}
