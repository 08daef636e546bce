import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, usePalette, type Tone } from '../theme';
import { Icon, type IconGlyph } from './Icon';

export function IconTile({ icon, tone = 'info' }: { icon: IconGlyph; tone?: Tone }) {
  return (
    <View style={[styles.tile, { backgroundColor: usePalette()[`${tone}Tint`] }]}>
      <Icon glyph={icon} color={tone} size={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.tile,
    height: SIZE.tile,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
