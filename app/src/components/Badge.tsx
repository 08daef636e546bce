import { StyleSheet, View } from 'react-native';

import { RADIUS, usePalette, type ColorName, type Tone } from '../theme';
import { AppText } from './AppText';

type BadgeTone = Tone | 'live' | 'hero';

function getColors(tone: BadgeTone): { background: ColorName; text: ColorName } {
  if (tone === 'live') return { background: 'live', text: 'onFill' };
  if (tone === 'hero') return { background: 'heroPill', text: 'onFill' };
  return { background: `${tone}Tint`, text: tone };
}

export function Badge({ label, tone }: { label: string; tone: BadgeTone }) {
  const { background, text } = getColors(tone);
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[background] }]}>
      {tone === 'live' && <View style={styles.dot} />}
      <AppText variant="badge" color={text}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
  },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: 'white' },
});
