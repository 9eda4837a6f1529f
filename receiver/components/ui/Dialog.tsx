import { type ReactNode, useId } from 'react';

import { Button } from './Button';

interface DialogProps {
  title: string;
  role?: 'dialog' | 'alertdialog';
  closeLabel: string;
  /** A submit button, which also closes the dialog. */
  action?: ReactNode;
  children: ReactNode;
  onClose(): void;
}

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function Dialog({
  title,
  role,
  closeLabel,
  action,
  children,
  onClose,
}: DialogProps): ReactNode {
  const titleId = useId();
  return (
    <dialog ref={showModal} role={role} aria-labelledby={titleId} onClose={onClose}>
      <h2 id={titleId}>{title}</h2>
      {children}
      <form method="dialog">
        <Button type="submit" label={closeLabel} />
        {action}
      </form>
    </dialog>
  );
}
