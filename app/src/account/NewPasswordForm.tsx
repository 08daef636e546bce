import { newPasswordSchema } from '@tactus/core';
import * as z from 'zod';

import { SubmitButton } from '../components/SubmitButton';
import { useForm } from '../components/useForm';
import { useServices } from '../config/services';
import { savePassword } from '../data/auth';
import { useUserEmail } from '../data/currentUser';
import { PasswordField } from './fields';

const setSchema = z.object({ password: z.string(), newPassword: newPasswordSchema });
const changeSchema = setSchema.extend({ password: z.string().min(1, 'Enter your current password.') });

interface NewPasswordFormProps {
  requiresCurrentPassword: boolean;
  onSaved: () => void;
}

export function NewPasswordForm({ requiresCurrentPassword, onSaved }: NewPasswordFormProps) {
  const services = useServices();
  const email = useUserEmail();
  const form = useForm({
    schema: requiresCurrentPassword ? changeSchema : setSchema,
    initialValues: { password: '', newPassword: '' },
    async onSubmit({ password, newPassword }) {
      await savePassword(services, newPassword, requiresCurrentPassword ? { email, password } : undefined);
      onSaved();
    },
  });
  return (
    <>
      {requiresCurrentPassword && (
        <PasswordField label="Current password" {...form.getFieldProps('password')} />
      )}
      <PasswordField label="New password" isNew {...form.getFieldProps('newPassword')} />
      <SubmitButton label="Save password" form={form} />
    </>
  );
}
