import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { getSpaceKeyProps } from '../platform/focus';
import { useCommitFields } from './FieldScope';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  'aria-label': string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. It commits pending field edits on touch-down, so `onPress` sees their values. */
export function Touchable({ role = 'button', style, disabled, onPress, ...pressableProps }: TouchableProps) {
  const commitFields = useCommitFields();
  return (
    <Pressable
      role={role}
      onPressIn={commitFields}
      {...(role !== 'button' && !disabled && getSpaceKeyProps(onPress))}
      {...pressableProps}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  dimmed: { opacity: 0.45 },
});
