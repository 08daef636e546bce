import { emailSchema } from '@tactus/core';
import Mail from 'lucide-react-native/icons/mail';
import { View } from 'react-native';
import * as z from 'zod';

import { Button } from '../components/Button';
import { SubmitButton } from '../components/SubmitButton';
import { useForm } from '../components/useForm';
import { useServices } from '../config/services';
import { signInWithPassword } from '../data/auth';
import { AuthLayout } from './AuthLayout';
import { EmailField, PasswordField } from './fields';
import type { SignInStep, SignInStepProps } from './signInSteps';

const schema = z.object({ email: emailSchema, password: z.string().min(1, 'Enter your password.') });

export function PasswordStep({ email, isInvited, onChangeStep }: SignInStepProps) {
  const services = useServices();
  const form = useForm({
    schema,
    initialValues: { email, password: '' },
    onSubmit: (credentials) => signInWithPassword(services, credentials),
  });
  const openStep = (step: SignInStep) => onChangeStep(step, form.values.email);
  const subtitle = isInvited
    ? 'Sign in or create an account to join your class.'
    : 'Every part, the same beat';
  return (
    <AuthLayout title="Sign in to Tactus" subtitle={subtitle}>
      <EmailField {...form.getFieldProps('email')} />
      <PasswordField label="Password" {...form.getFieldProps('password')} />
      <SubmitButton label="Sign in" form={form} />
      <Button
        label="Email me a code"
        variant="secondary"
        icon={Mail}
        onPress={() => openStep('requestCode')}
      />
      <View>
        <Button label="New here? Create an account" variant="link" onPress={() => openStep('signUp')} />
        <Button label="Forgot password" variant="link" onPress={() => openStep('resetPassword')} />
      </View>
    </AuthLayout>
  );
}
