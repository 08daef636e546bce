import { callableRequestSchemas } from '@tactus/core';
import { useState, type ReactNode } from 'react';

import { Button } from '../components/Button';
import { SubmitButton } from '../components/SubmitButton';
import { useForm } from '../components/useForm';
import { useIsPasswordRevoked } from '../data/auth';
import { useCallable } from '../data/callables';
import { useOwnUser } from '../data/users';
import { AuthLayout } from './AuthLayout';
import { NameField } from './fields';
import { NewPasswordForm } from './NewPasswordForm';
import { useSignOut } from './useSignOut';

function NameStep() {
  const signOut = useSignOut();
  const form = useForm({
    schema: callableRequestSchemas.saveDisplayName,
    initialValues: { displayName: '' },
    onSubmit: useCallable('saveDisplayName'),
  });
  return (
    <AuthLayout title="Welcome to Tactus" subtitle="Your instructor sees this name in the class list.">
      <NameField autoFocus {...form.getFieldProps('displayName')} />
      <SubmitButton label="Continue" form={form} />
      <Button label="Sign out" variant="link" onPress={signOut} />
    </AuthLayout>
  );
}

function RevokedPasswordStep() {
  const dismissStep = () => useIsPasswordRevoked.setState(false);
  return (
    <AuthLayout
      title="Choose a new password"
      subtitle="This was the first time you confirmed your email. To keep the account yours, we turned off its old password and signed out its other devices."
    >
      <NewPasswordForm requiresCurrentPassword={false} onSaved={dismissStep} />
      <Button label="Not now, I'll use email codes" variant="link" onPress={dismissStep} />
    </AuthLayout>
  );
}

/** Shows the steps that remain after a sign-in in place of `children`. */
export function AccountGate({ children }: { children: ReactNode }) {
  const isPasswordRevoked = useIsPasswordRevoked();
  const { data: user } = useOwnUser();
  // A record that disappears belongs to a deleted account or a revoked sign-in; neither needs a name.
  const [hasLoadedUser, setHasLoadedUser] = useState(false);
  if (user && !hasLoadedUser) setHasLoadedUser(true);

  if (isPasswordRevoked) return <RevokedPasswordStep />;
  return user === null && !hasLoadedUser ? <NameStep /> : children;
}
