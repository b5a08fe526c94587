import type { ComponentProps, ReactNode } from 'react';
import { Button } from './Button';
import { useAction } from './useAction';
import { useConfirm } from './useConfirm';

interface Props extends Pick<ComponentProps<typeof Button>, 'label' | 'icon' | 'variant'> {
  question: Parameters<ReturnType<typeof useConfirm>>[0];
  onConfirm(): Promise<unknown>;
}

/** A button that asks before it acts, and says so if the action fails. */
export function ConfirmedButton({ question, onConfirm, ...button }: Props): ReactNode {
  const confirm = useConfirm();
  const action = useAction(onConfirm);
  const ask = useAction(async () => {
    if (await confirm(question)) await action.run();
  });
  return <Button variant="destructive" isBusy={action.isRunning} onPress={ask.run} {...button} />;
}
