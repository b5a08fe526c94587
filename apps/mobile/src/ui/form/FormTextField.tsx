import type { ComponentProps, ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField } from '../TextField';
import { useProblemText, type Limits } from './useProblemText';

type Props<Typed extends FieldValues, Saved> = ComponentProps<typeof TextField> & {
  control: Control<Typed, unknown, Saved>;
  name: FieldPathByValue<Typed, string>;
  limits: Limits;
};

/** A `TextField` that takes its value and its error from a form. */
export function FormTextField<Typed extends FieldValues, Saved>({
  control,
  name,
  limits,
  ...input
}: Props<Typed, Saved>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const error = useProblemText(fieldState.error, limits);
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      {...input}
    />
  );
}
