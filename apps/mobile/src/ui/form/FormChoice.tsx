import type { ComponentProps, ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { ChoiceChips } from '../ChoiceChips';

type Props<Typed extends FieldValues, Saved> = Omit<
  ComponentProps<typeof ChoiceChips>,
  'value' | 'onChange'
> & {
  control: Control<Typed, unknown, Saved>;
  name: FieldPathByValue<Typed, string>;
};

/** `ChoiceChips` that take their value from a form. */
export function FormChoice<Typed extends FieldValues, Saved>({
  control,
  name,
  ...chips
}: Props<Typed, Saved>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <ChoiceChips value={value} onChange={onChange} {...chips} />;
}
