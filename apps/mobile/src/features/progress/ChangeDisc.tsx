import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactNode } from 'react';
import { IconDisc } from '../../ui/Icon';

const ICONS = { up: ArrowUpRight, down: ArrowDownRight, level: Equal };

export type Direction = keyof typeof ICONS;

/** Two figures that read the same are level, so that the words never contradict them. */
export function directionOf(
  before: number,
  after: number,
  write: (value: number) => string,
): Direction {
  if (write(before) === write(after)) return 'level';
  return after > before ? 'up' : 'down';
}

interface Props {
  direction: Direction;
  better: Direction;
}

export function ChangeDisc({ direction, better }: Props): ReactNode {
  const toneOfChange = direction === better ? 'good' : 'fair';
  const tone = direction === 'level' ? 'neutral' : toneOfChange;
  return <IconDisc icon={ICONS[direction]} tone={tone} size={32} />;
}
