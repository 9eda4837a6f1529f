import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';

interface DestructiveButtonProps {
  label: string;
  /** Null acts without asking. */
  confirmation: { title: string; body: string } | null;
  onConfirm(): void;
}

export function DestructiveButton({
  label,
  confirmation,
  onConfirm,
}: DestructiveButtonProps): ReactNode {
  const { t } = useTranslation();
  const [openConfirmation, setOpenConfirmation] = useState<typeof confirmation>(null);
  return (
    <>
      <Button
        variant="danger"
        label={label}
        onClick={confirmation ? () => setOpenConfirmation(confirmation) : onConfirm}
      />
      {openConfirmation && (
        <Dialog
          role="alertdialog"
          title={openConfirmation.title}
          closeLabel={t('cancel')}
          action={<Button type="submit" variant="danger" label={label} onClick={onConfirm} />}
          onClose={() => setOpenConfirmation(null)}
        >
          <p className="muted">{openConfirmation.body}</p>
        </Dialog>
      )}
    </>
  );
}
