import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { ListCard } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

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
          trailing={option.value === value && <Icon icon={Check} color="accent" />}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ListCard>
  );
}
