import { Platform, type ViewStyle } from 'react-native';

/** Returns the style that lets a browser animate `property` without repainting. Native views need none. */
export function getLayerStyle(property: 'transform' | 'opacity'): ViewStyle & { willChange?: string } {
  return Platform.OS === 'web' ? { willChange: property } : {};
}
