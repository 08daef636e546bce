import { useRef } from 'react';
import type { TextInput } from 'react-native';
import * as z from 'zod';

import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorNotice } from './Notice';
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
  const inputRef = useRef<TextInput>(null);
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
    <Dialog title={title} onShow={() => inputRef.current?.focus()} onClose={onClose}>
      {message !== undefined && <AppText>{message}</AppText>}
      <TextField ref={inputRef} label={label} {...form.getFieldProps('text')} />
      <ErrorNotice error={form.submitError} />
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </Dialog>
  );
}
