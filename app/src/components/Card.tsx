import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { CARD_SHADOW, createStyles, RADIUS } from '../theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles.padded, style]} />;
}

/** A card of rows with a separator between each two. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.rows}>
        {Children.map(children, (child) => child && <View style={styles.row}>{child}</View>)}
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  card: {
    paddingHorizontal: 16,
    borderRadius: RADIUS.card,
    backgroundColor: palette.surface,
    boxShadow: CARD_SHADOW,
  },
  padded: { paddingVertical: 16, gap: 12 },
  // The negative margin moves the first row's separator outside the clipped area.
  rows: { overflow: 'hidden' },
  row: { marginTop: -1, padding: 2, borderTopWidth: 1, borderTopColor: palette.neutralTint },
}));
