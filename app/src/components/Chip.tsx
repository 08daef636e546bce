import Check from 'lucide-react-native/icons/check';

import { createStyles, RADIUS, SIZE } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` is one of several choices and `switch` an option that is on or off; both take `isSelected`. */
  role?: 'button' | 'radio' | 'switch';
  isSelected?: boolean;
  icon?: IconGlyph;
  isDisabled?: boolean;
}

export function Chip({ label, onPress, role = 'button', isSelected, icon, isDisabled }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'text';
  const glyph = isSelected ? Check : icon;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {glyph && <Icon glyph={glyph} color={color} size={16} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  chip: {
    minHeight: SIZE.target,
    minWidth: SIZE.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.action, backgroundColor: palette.action },
}));
