import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ListCard } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { RadioMark } from './RadioMark';
import { useScreenServices } from './screenServices';

interface Props<Value> {
  options: { value: Value; label: string; detail?: string; icon?: LucideIcon }[];
  value: Value | null;
  onChange(value: Value): void;
}

/** A choice of one among longer options, as in a sheet. */
export function RadioList<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const { haptics } = useScreenServices();

  function choose(chosen: Value): void {
    haptics.play('tick');
    onChange(chosen);
  }

  return (
    <ListCard role="radiogroup">
      {options.map((option) => (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          title={option.label}
          detail={option.detail}
          leading={option.icon && <Icon icon={option.icon} size={24} />}
          trailing={<RadioMark isChosen={option.value === value} />}
          onPress={() => choose(option.value)}
        />
      ))}
    </ListCard>
  );
}
