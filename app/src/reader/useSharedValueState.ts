import { useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Copies a UI thread value to React state. `initialValue` is needed because a render must not read the value. */
export function useSharedValueState<Value>(sharedValue: DerivedValue<Value>, initialValue: Value): Value {
  const [state, setState] = useState(initialValue);
  useAnimatedReaction(
    () => sharedValue.get(),
    (value) => scheduleOnRN(setState, value),
  );
  return state;
}
