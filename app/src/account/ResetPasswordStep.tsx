import { emailSchema } from '@tactus/core';
import { useMutation } from '@tanstack/react-query';
import * as z from 'zod';

import { Button } from '../components/Button';
import { Notice } from '../components/Notice';
import { SubmitButton } from '../components/SubmitButton';
import { useForm } from '../components/useForm';
import { useServices } from '../config/services';
import { sendPasswordLink } from '../data/auth';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './fields';
import type { SignInStepProps } from './signInSteps';

const schema = z.object({ email: emailSchema });

export function ResetPasswordStep({ email, onChangeStep }: SignInStepProps) {
  const services = useServices();
  const linkRequest = useMutation({ mutationFn: (address: string) => sendPasswordLink(services, address) });
  const form = useForm({
    schema,
    initialValues: { email },
    onSubmit: (values) => linkRequest.mutateAsync(values.email),
  });
  return (
    <AuthLayout title="Reset your password" subtitle="We'll email you a link to choose a new one.">
      <EmailField autoFocus {...form.getFieldProps('email')} />
      {linkRequest.isSuccess && (
        <Notice
          tone="success"
          message={`If ${linkRequest.variables} has an account, the link is on its way.`}
        />
      )}
      <SubmitButton label="Send link" form={form} />
      <Button
        label="Back to sign-in"
        variant="link"
        onPress={() => onChangeStep('password', form.values.email)}
      />
    </AuthLayout>
  );
}
