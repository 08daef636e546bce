import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, RADIUS, SIZE } from '../theme';
import { AppText } from './AppText';

interface FieldFrameProps {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label, outline and error message that every input has. */
export function FieldFrame({ label, error, style, children }: FieldFrameProps) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <View style={[styles.outline, error !== undefined && styles.invalid]}>{children}</View>
      {error !== undefined && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  field: { gap: 6 },
  outline: {
    minHeight: SIZE.field,
    flexDirection: 'row',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  invalid: { borderColor: palette.danger },
}));
