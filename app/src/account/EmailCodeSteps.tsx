import { emailCodeSchema, emailSchema, LIMITS, MINUTE_MS } from '@tactus/core';
import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import * as z from 'zod';

import { Button } from '../components/Button';
import { ErrorNotice, Notice } from '../components/Notice';
import { SubmitButton } from '../components/SubmitButton';
import { TextField } from '../components/TextField';
import { useForm } from '../components/useForm';
import { useServices } from '../config/services';
import { signInWithEmailCode } from '../data/auth';
import { useCallable } from '../data/callables';
import { AuthLayout } from './AuthLayout';
import { EmailField } from './fields';
import type { SignInStep, SignInStepProps } from './signInSteps';

const requestSchema = z.object({ email: emailSchema });
const codeSchema = requestSchema.extend({ code: emailCodeSchema });

export function RequestCodeStep({ email, onChangeStep }: SignInStepProps) {
  const requestCode = useCallable('emailCode');
  const form = useForm({
    schema: requestSchema,
    initialValues: { email },
    async onSubmit(request) {
      await requestCode(request);
      onChangeStep('enterCode', request.email);
    },
  });
  const openStep = (step: SignInStep) => onChangeStep(step, form.values.email);
  return (
    <AuthLayout title="Sign in with a code" subtitle="We'll email you a code. No password needed.">
      <EmailField autoFocus {...form.getFieldProps('email')} />
      <SubmitButton label="Send code" form={form} />
      <View>
        <Button label="I already have a code" variant="link" onPress={() => openStep('enterCode')} />
        <Button label="Back to sign-in" variant="link" onPress={() => openStep('password')} />
      </View>
    </AuthLayout>
  );
}

export function EnterCodeStep({ email, onChangeStep }: SignInStepProps) {
  const services = useServices();
  const resend = useMutation({ mutationFn: useCallable('emailCode') });
  const form = useForm({
    schema: codeSchema,
    initialValues: { email, code: '' },
    onSubmit: (request) => signInWithEmailCode(services, request),
  });
  const lifetimeMinutes = LIMITS.emailCodeLifetimeMs / MINUTE_MS;
  return (
    <AuthLayout
      title="Check your email"
      subtitle={`Enter the ${LIMITS.emailCodeDigits}-digit code within ${lifetimeMinutes} minutes.`}
    >
      <EmailField {...form.getFieldProps('email')} />
      <TextField
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        {...form.getFieldProps('code')}
      />
      <SubmitButton label="Sign in" form={form} />
      <ErrorNotice error={resend.error} />
      {resend.isSuccess && <Notice tone="success" message="We sent a new code." />}
      <View>
        <Button
          label="Send a new code"
          variant="link"
          isBusy={resend.isPending}
          onPress={() => resend.mutate({ email: form.values.email })}
        />
        <Button
          label="Back to sign-in"
          variant="link"
          onPress={() => onChangeStep('password', form.values.email)}
        />
      </View>
    </AuthLayout>
  );
}
