import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useCommitFields } from './FieldScope';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  'aria-label': string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. It commits pending field edits on touch-down, so `onPress` sees their values. */
export function Touchable({ style, disabled, onPress, ...pressableProps }: TouchableProps) {
  const commitFields = useCommitFields();
  return (
    <Pressable
      role="button"
      onPressIn={commitFields}
      {...pressableProps}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
