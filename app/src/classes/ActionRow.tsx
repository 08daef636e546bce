import { StyleSheet } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon, type IconGlyph } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { SIZE } from '../theme';

interface ActionRowProps {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A command in a `ListCard`. */
export function ActionRow({ label, icon, onPress, isDestructive, isDisabled }: ActionRowProps) {
  const color = isDestructive ? 'danger' : 'link';
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.row}>
      <Icon glyph={icon} color={color} size={20} />
      <AppText variant="title" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.tile, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 6 },
});
