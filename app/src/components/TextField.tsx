import type { ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStyles, RADIUS, usePalette } from '../theme';
import { FieldFrame } from './FieldFrame';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** A control inside the outline, after the text. */
  accessory?: ReactNode;
}

export function TextField({ label, error, accessory, style, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  return (
    <FieldFrame label={label} error={error}>
      <TextInput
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
