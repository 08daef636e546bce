import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface SaveConflictDialogProps {
  /** The server's sentence about what was changed. */
  message: string;
  onOverwrite: () => void;
  onDiscardEdits: () => void;
  onClose: () => void;
}

/** Asks which version to keep after a save was refused with a `ConflictError`. */
export function SaveConflictDialog({
  message,
  onOverwrite,
  onDiscardEdits,
  onClose,
}: SaveConflictDialogProps) {
  return (
    <Dialog title="Keep which version?" onClose={onClose}>
      <AppText>{message} Your changes are still here, but only one version can be kept.</AppText>
      <Button label="Save mine instead" variant="danger" onPress={onOverwrite} />
      <Button label="Use the other version" variant="secondary" onPress={onDiscardEdits} />
      <Button label="Keep editing" variant="link" onPress={onClose} />
    </Dialog>
  );
}
