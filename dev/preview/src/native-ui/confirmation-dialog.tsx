import type { ConfirmationOptions } from '@crosslane/mobile/src/platform/native-ui.ts';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import './popups.css';

interface ConfirmationDialogProps extends ConfirmationOptions {
  onClose: (isConfirmed: boolean) => void;
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
  dialog?.focus();
}

function ConfirmationDialog(props: ConfirmationDialogProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onClose } = props;
  return (
    <dialog
      ref={openDialog}
      className="dialog"
      role="alertdialog"
      aria-label={title}
      onClose={(event) => onClose(event.currentTarget.returnValue === 'confirm')}
    >
      <h2>{title}</h2>
      <p>{message}</p>
      <form method="dialog">
        <button>{cancelLabel}</button>
        <button value="confirm" data-destructive={isDestructive}>
          {confirmLabel}
        </button>
      </form>
    </dialog>
  );
}

export async function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  const isConfirmed = await new Promise<boolean>((resolve) => {
    root.render(<ConfirmationDialog {...options} onClose={resolve} />);
  });
  root.unmount();
  container.remove();
  return isConfirmed;
}
