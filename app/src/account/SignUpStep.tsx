import { useNavigation } from '@react-navigation/native';
import { displayNameSchema, emailSchema, newPasswordSchema } from '@tactus/core';
import { View } from 'react-native';
import * as z from 'zod';

import { Button } from '../components/Button';
import { SubmitButton } from '../components/SubmitButton';
import { useForm } from '../components/useForm';
import { useServices } from '../config/services';
import { createAccount } from '../data/auth';
import { AuthLayout } from './AuthLayout';
import { EmailField, NameField, PasswordField } from './fields';
import type { SignInStepProps } from './signInSteps';

const schema = z.object({ displayName: displayNameSchema, email: emailSchema, password: newPasswordSchema });

export function SignUpStep({ email, onChangeStep }: SignInStepProps) {
  const services = useServices();
  const navigation = useNavigation();
  const form = useForm({
    schema,
    initialValues: { displayName: '', email, password: '' },
    onSubmit: (account) => createAccount(services, account),
  });
  return (
    <AuthLayout title="Create your account" subtitle="One account for teaching and for playing">
      <NameField {...form.getFieldProps('displayName')} />
      <EmailField {...form.getFieldProps('email')} />
      <PasswordField label="Password" isNew {...form.getFieldProps('password')} />
      <SubmitButton label="Create account" form={form} />
      <View>
        <Button
          label="Back to sign-in"
          variant="link"
          onPress={() => onChangeStep('password', form.values.email)}
        />
        <Button label="What Tactus stores" variant="link" onPress={() => navigation.navigate('Privacy')} />
      </View>
    </AuthLayout>
  );
}
