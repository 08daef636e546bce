import { useMutation } from '@tanstack/react-query';

import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorNotice } from './Notice';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog closes when this succeeds and shows the error when it fails. */
  onConfirm: () => unknown;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const confirmation = useMutation({ mutationFn: async () => onConfirm(), onSuccess: onClose });
  return (
    <Dialog title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      <ErrorNotice error={confirmation.error} />
      <Button
        label={confirmLabel}
        variant="danger"
        isBusy={confirmation.isPending}
        onPress={confirmation.mutate}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
