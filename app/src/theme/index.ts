import { createContext, use } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { darkPalette, lightPalette, type Palette } from './palette';

export type { ColorName, Palette, Tone } from './palette';

export const RADIUS = { field: 12, tile: 15, card: 24, hero: 40, pill: 999 } as const;
export const SIZE = { target: 48, tile: 50, field: 55, bar: 60, gutter: 20, column: 640 } as const;
export const CARD_SHADOW = '0 4px 12px rgba(15, 23, 42, 0.07)';

const TWO_PANE_MIN_WIDTH = 760;

/** The system's colour scheme at the root. The reader overrides it for its page. */
export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return use(IsDarkContext);
}

export function usePalette(): Palette {
  return useIsDark() ? darkPalette : lightPalette;
}

export function useHasTwoPanes(): boolean {
  return useWindowDimensions().width >= TWO_PANE_MIN_WIDTH;
}

/** Builds a style sheet for each palette and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles,
) {
  const lightStyles = StyleSheet.create(defineStyles(lightPalette));
  const darkStyles = StyleSheet.create(defineStyles(darkPalette));
  return function useStyles(): Styles {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
