import type { Dialogs } from '../../src/ui/screenServices';
import { showOverApp } from './showOverApp';

interface Alert<Answer> {
  title: string;
  message?: string;
  /** Escape chooses the first. */
  buttons: { label: string; answer: Answer; isDestructive?: boolean }[];
}

export function showAlert<Answer>({ title, message, buttons }: Alert<Answer>): Promise<Answer> {
  return new Promise((resolve) => {
    showOverApp((remove) => (
      <dialog
        role="alertdialog"
        aria-label={title}
        ref={(dialog) => dialog?.showModal()}
        onClose={(event) => {
          resolve(buttons[Number(event.currentTarget.returnValue)].answer);
          remove();
        }}
      >
        <h2>{title}</h2>
        <p>{message}</p>
        <form method="dialog">
          {buttons.map(({ label, isDestructive }, index) => (
            <button key={label} value={index} className={isDestructive ? 'destructive' : undefined}>
              {label}
            </button>
          ))}
        </form>
      </dialog>
    ));
  });
}

export const pageDialogs: Dialogs = {
  confirm: ({ confirmLabel, cancelLabel, isDestructive, ...words }) =>
    showAlert({
      ...words,
      buttons: [
        { label: cancelLabel, answer: false },
        { label: confirmLabel, answer: true, isDestructive },
      ],
    }),
  alert: ({ closeLabel, ...words }) =>
    showAlert({ ...words, buttons: [{ label: closeLabel, answer: null }] }),
};
