import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactNode } from 'react';
import { IconDisc } from '../../ui/Icon';
import type { Direction } from '../../ui/score/directionOf';

const ICONS = { up: ArrowUpRight, down: ArrowDownRight, level: Equal };

interface Props {
  direction: Direction;
  better: Direction;
}

export function ChangeDisc({ direction, better }: Props): ReactNode {
  const toneOfChange = direction === better ? 'good' : 'fair';
  const tone = direction === 'level' ? 'neutral' : toneOfChange;
  return <IconDisc icon={ICONS[direction]} tone={tone} size={32} />;
}
