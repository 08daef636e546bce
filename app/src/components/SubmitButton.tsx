import { Button } from './Button';
import { ErrorNotice } from './Notice';

interface SubmitButtonProps {
  label: string;
  variant?: 'primary' | 'danger';
  /** The result of `useForm`. */
  form: { isSubmitting: boolean; submitError: unknown; submit: () => void };
}

/** A form's main button, under the error of its last submission. */
export function SubmitButton({ label, variant, form }: SubmitButtonProps) {
  return (
    <>
      <ErrorNotice error={form.submitError} />
      <Button label={label} variant={variant} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
