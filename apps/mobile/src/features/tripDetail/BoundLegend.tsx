import type { ReactNode } from 'react';
import { Line, Svg } from 'react-native-svg';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';

/** How a chart draws a limit or a threshold. */
export const BOUND_LINE = { strokeWidth: 1.5, strokeDasharray: [4, 3] };

export function BoundLegend({ label }: { label: string }): ReactNode {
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
