import { View } from 'react-native';

import { createStyles, RADIUS } from '../theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  track: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: palette.border },
  fill: { height: '100%', backgroundColor: palette.action },
}));
