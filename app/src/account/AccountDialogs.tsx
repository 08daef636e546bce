import { displayNameSchema, emailSchema } from '@tactus/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Dialog } from '../components/Dialog';
import { ErrorNotice, Notice } from '../components/Notice';
import { PromptDialog } from '../components/PromptDialog';
import { useServices } from '../config/services';
import { hasPassword, sendPasswordLink } from '../data/auth';
import { useCallable } from '../data/callables';
import { useUserEmail } from '../data/currentUser';
import { useOwnUser } from '../data/users';
import { unsyncedMarkings } from '../offline/tables';
import { NewPasswordForm } from './NewPasswordForm';
import { useSignOut } from './useSignOut';

interface AccountDialogProps {
  onClose: () => void;
}

function NameDialog({ onClose }: AccountDialogProps) {
  const { data: user } = useOwnUser();
  const saveDisplayName = useCallable('saveDisplayName');
  return (
    <PromptDialog
      title="Change name"
      label="Your name"
      initialText={user?.displayName}
      schema={displayNameSchema}
      submitLabel="Save"
      onSubmit={(displayName) => saveDisplayName({ displayName })}
      onClose={onClose}
    />
  );
}

function PasswordDialog({ onClose }: AccountDialogProps) {
  const services = useServices();
  const email = useUserEmail();
  const [successMessage, setSuccessMessage] = useState<string>();
  const linkRequest = useMutation({
    mutationFn: () => sendPasswordLink(services, email),
    onSuccess: () => setSuccessMessage(`We sent a link to ${email}.`),
  });
  return (
    <Dialog title="Your password" onClose={onClose}>
      {successMessage === undefined ? (
        <>
          <NewPasswordForm
            requiresCurrentPassword={hasPassword(services)}
            onSaved={() => setSuccessMessage('Your new password is saved.')}
          />
          <ErrorNotice error={linkRequest.error} />
          <Button
            label="Email me a link instead"
            variant="link"
            isBusy={linkRequest.isPending}
            onPress={linkRequest.mutate}
          />
        </>
      ) : (
        <>
          <Notice tone="success" message={successMessage} />
          <Button label="Done" onPress={onClose} />
        </>
      )}
    </Dialog>
  );
}

function UnsyncedSignOutDialog({ onClose }: AccountDialogProps) {
  const signOut = useSignOut();
  return (
    <ConfirmDialog
      title="Some markings haven't synced"
      message="They stay on this device, hidden from other people, and sync the next time you sign in here. Your other devices won't show them until then."
      confirmLabel="Sign out anyway"
      cancelLabel="Stay signed in"
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}

function DeleteAccountDialog({ onClose }: AccountDialogProps) {
  const email = useUserEmail();
  const deleteAccount = useCallable('deleteAccount');
  const signOut = useSignOut();

  async function deleteAndSignOut(): Promise<void> {
    await deleteAccount({});
    await Promise.all(Object.keys(unsyncedMarkings.getEntries()).map((id) => unsyncedMarkings.remove(id)));
    await signOut();
  }

  return (
    <PromptDialog
      title="Delete your account?"
      message={`This deletes your name, your markings and your place in every class, for good. Classes that you teach are deleted for their students too. Type ${email} to confirm.`}
      label="Your email"
      schema={emailSchema.refine((text) => text === email.toLowerCase(), "That isn't this account's email.")}
      submitLabel="Delete account"
      isDestructive
      onSubmit={deleteAndSignOut}
      onClose={onClose}
    />
  );
}

export const ACCOUNT_DIALOGS = {
  name: NameDialog,
  password: PasswordDialog,
  unsyncedSignOut: UnsyncedSignOutDialog,
  delete: DeleteAccountDialog,
};
