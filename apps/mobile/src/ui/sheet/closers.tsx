import { createContext, use, useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from '../Button';
import { RadioList } from '../RadioList';

/** Slides the sheet around it away, and then does what comes next. */
export const CloseSheetThen = createContext<(next: () => void) => void>((next) => next());

/** A button that ends its sheet. It acts once the sheet has slid away. */
export function SheetButton({ onPress, ...button }: ComponentProps<typeof Button>): ReactNode {
  const closeThen = use(CloseSheetThen);
  return <Button {...button} onPress={() => closeThen(onPress)} />;
}

/** A choice that ends its sheet. It is marked at once, and passed on once the sheet has slid away. */
export function SheetChoice<Value extends string>({
  options,
  value,
  onChange,
}: ComponentProps<typeof RadioList<Value>>): ReactNode {
  const closeThen = use(CloseSheetThen);
  const [chosen, setChosen] = useState<Value>();

  function choose(choice: Value): void {
    setChosen(choice);
    closeThen(() => onChange(choice));
  }
  return <RadioList options={options} value={chosen ?? value} onChange={choose} />;
}
