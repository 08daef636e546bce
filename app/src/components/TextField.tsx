import { useRef, type ReactNode, type RefObject } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles, RADIUS, usePalette } from '../theme';
import { FieldFrame } from './FieldFrame';
import { useEditedInputRegistration } from './unsavedText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** A control inside the outline, after the text. */
  accessory?: ReactNode;
  ref?: RefObject<TextInput | null>;
}

export function TextField({ label, error, accessory, style, ref, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;
  useEditedInputRegistration(inputRef, inputProps.value ?? '');
  return (
    <FieldFrame label={label} error={error}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholderTextColor={usePalette().muted}
        {...inputProps}
        style={[styles.input, style]}
      />
      {accessory}
    </FieldFrame>
  );
}

const useStyles = createStyles((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 16,
    borderRadius: RADIUS.field,
    fontSize: 16,
    color: palette.text,
  },
}));
