import { createStyles, RADIUS, SIZE, type ColorName } from '../theme';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
  color?: ColorName;
  /** Makes the button a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ label, icon, onPress, color = 'text', isOn, isDisabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isOn && styles.on]}
    >
      <Icon glyph={icon} color={isOn ? 'link' : color} />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  button: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  on: { borderWidth: 3, borderColor: palette.surface, backgroundColor: palette.infoTint },
}));
