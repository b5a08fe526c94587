import { useState, type ComponentProps, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../ChoiceChips';

type Props<Typed extends FieldValues, Saved> = Omit<
  ComponentProps<typeof ChoiceChips>,
  'value' | 'onChange'
> & {
  control: Control<Typed, unknown, Saved>;
  name: FieldPathByValue<Typed, string>;
};

/** `ChoiceChips` that take their value from a form. A saved kind that this app lacks can stay. */
export function FormChoice<Typed extends FieldValues, Saved>({
  control,
  name,
  options,
  ...chips
}: Props<Typed, Saved>): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name }).field;
  const [saved] = useState(value);
  const isListed = options.some((option) => option.value === saved);
  const shown = isListed ? options : [...options, { value: saved, label: t('common.keepAsIs') }];
  return <ChoiceChips options={shown} value={value} onChange={onChange} {...chips} />;
}
