import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { getLayerStyle } from '../platform/layers';
import { usePalette } from '../theme';
import { usePositionSelector, type Playhead } from './playhead';

const MAX_DOT_PITCH = 22;
const MAX_WIDTH = 154;
const DOT_SCALE = 0.55;
const ACTIVE_DOT_SCALE = 0.85;

/** One dot per beat of the bar. The current beat's dot is larger and coloured. */
export function BeatDots({ playhead, isOnHero }: { playhead: Playhead; isOnHero?: boolean }) {
  const palette = usePalette();
  const { position } = playhead;
  const pulseCount = usePositionSelector(playhead, (current) => current.pulseCount);
  const pitch = Math.min(MAX_DOT_PITCH, MAX_WIDTH / pulseCount);
  const dot = { width: pitch, height: pitch, borderRadius: pitch / 2 };

  const activePulse = useDerivedValue(() => {
    const { phase, pulse } = position.get();
    return phase === 'countdown' || phase === 'ended' ? -1 : pulse;
  });
  const activeStyle = useAnimatedStyle(() => ({
    opacity: activePulse.get() < 0 ? 0 : 1,
    transform: [{ translateX: Math.max(0, activePulse.get()) * pitch }, { scale: ACTIVE_DOT_SCALE }],
  }));

  return (
    <View testID="beat-dots" aria-hidden style={styles.dots}>
      {Array.from({ length: pulseCount }, (_, pulse) => (
        <View
          key={pulse}
          style={[dot, styles.inactive, { backgroundColor: isOnHero ? palette.heroPill : palette.inactive }]}
        />
      ))}
      <Animated.View
        style={[dot, styles.active, { backgroundColor: isOnHero ? palette.gold : palette.link }, activeStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { height: MAX_DOT_PITCH, flexDirection: 'row', alignItems: 'center', alignSelf: 'center' },
  inactive: { ...getLayerStyle('transform'), transform: [{ scale: DOT_SCALE }] },
  active: { ...getLayerStyle('transform'), position: 'absolute', left: 0 },
});
