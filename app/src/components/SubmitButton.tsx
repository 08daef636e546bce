import { Button } from './Button';
import { ErrorNotice } from './Notice';

interface SubmitButtonProps {
  label: string;
  /** The result of `useForm`. */
  form: { isSubmitting: boolean; submitError: unknown; submit: () => void };
}

/** A form's main button, under the error of its last submission. */
export function SubmitButton({ label, form }: SubmitButtonProps) {
  return (
    <>
      <ErrorNotice error={form.submitError} />
      <Button label={label} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
