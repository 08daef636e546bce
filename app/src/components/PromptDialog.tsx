import * as z from 'zod';

import { AppText } from './AppText';
import { Dialog } from './Dialog';
import { SubmitButton } from './SubmitButton';
import { TextField } from './TextField';
import { useForm } from './useForm';

interface PromptDialogProps {
  title: string;
  message?: string;
  label: string;
  initialText?: string;
  schema: z.ZodType<string, string>;
  submitLabel: string;
  isDestructive?: boolean;
  /** The dialog closes when this succeeds and shows the error when it fails. */
  onSubmit: (text: string) => unknown;
  onClose: () => void;
}

/** Asks for one line of text. */
export function PromptDialog({
  title,
  message,
  label,
  initialText = '',
  schema,
  submitLabel,
  isDestructive,
  onSubmit,
  onClose,
}: PromptDialogProps) {
  const form = useForm({
    schema: z.object({ text: schema }),
    initialValues: { text: initialText },
    async onSubmit({ text }) {
      await onSubmit(text);
      onClose();
    },
  });
  return (
    // `autoFocus` runs before the modal is shown, which then takes the focus from the input.
    <Dialog title={title} onShow={() => form.focusField('text')} onClose={onClose}>
      {message !== undefined && <AppText>{message}</AppText>}
      <TextField label={label} selectTextOnFocus={!form.isDirty} {...form.getFieldProps('text')} />
      <SubmitButton label={submitLabel} variant={isDestructive ? 'danger' : 'primary'} form={form} />
    </Dialog>
  );
}
