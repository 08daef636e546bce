import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, RADIUS, SIZE, usePalette, type ColorName } from '../theme';
import { AppText } from './AppText';
import { useCommitFields } from './FieldScope';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onFill',
  danger: 'onFill',
  secondary: 'link',
  link: 'link',
  dangerLink: 'danger',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconGlyph;
  /** Ignores presses without disabling the button, which would remove its keyboard focus. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Ignores the press while a number field of the same screen or dialog shows an error. */
  requiresValidFields?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  requiresValidFields,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const commitFields = useCommitFields();
  const color = LABEL_COLORS[variant];
  const isLink = variant === 'link' || variant === 'dangerLink';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => {
        if (isBusy) return;
        if (!requiresValidFields || commitFields()) onPress();
      }}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon glyph={icon} color={color} size={20} />
      )}
      <AppText variant={isLink ? 'label' : 'title'} color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  button: {
    minHeight: SIZE.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADIUS.field,
  },
  primary: { backgroundColor: palette.action, boxShadow: '0 4px 8px rgba(37, 99, 235, 0.25)' },
  danger: { backgroundColor: palette.live },
  secondary: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
  link: { minHeight: SIZE.target },
  dangerLink: { minHeight: SIZE.target },
}));
