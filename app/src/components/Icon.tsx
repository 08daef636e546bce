import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { usePalette, type ColorName } from '../theme';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}

export function Icon({ glyph: Glyph, color = 'text', size = 22 }: IconProps) {
  return (
    <View aria-hidden>
      <Glyph color={usePalette()[color]} size={size} />
    </View>
  );
}
