import type { BarTable } from '@tactus/core';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { createStyles, RADIUS } from '../theme';
import { BeatDots } from './BeatDots';
import type { Playhead } from './playhead';
import { useReadout } from './useReadout';

interface ReadoutProps {
  playhead: Playhead;
  isLive: boolean;
  table?: BarTable;
  /** Shown in place of the status of the music. */
  overrideMessage?: string;
}

/** The measure, the beat, the status and the tempo. Its height is constant, so the music above it never moves. */
export function Readout({ playhead, isLive, table, overrideMessage }: ReadoutProps) {
  const styles = useStyles();
  const readout = useReadout(playhead, isLive, table);
  const message = overrideMessage ?? readout.message;
  const isUrgent = overrideMessage === undefined && readout.isUrgent;
  return (
    <View style={styles.readout}>
      <View style={styles.figure}>
        <AppText variant="caption" color="muted">
          Measure
        </AppText>
        <AppText testID="measure-readout" variant="number">
          {readout.printedMeasure}
        </AppText>
      </View>
      <View style={styles.centre}>
        <BeatDots playhead={playhead} />
        <View
          role="status"
          style={[styles.status, message !== undefined && (isUrgent ? styles.urgent : styles.calm)]}
        >
          <AppText variant="label" color={isUrgent ? 'onFill' : 'info'} isCentered>
            {message}
          </AppText>
        </View>
      </View>
      <View style={[styles.figure, styles.tempo]}>
        <AppText variant="caption" color="muted">
          BPM
        </AppText>
        <AppText testID="tempo-readout" variant="number">
          {readout.tempoBpm}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  readout: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  figure: { minWidth: 54 },
  tempo: { alignItems: 'flex-end' },
  centre: { flex: 1, alignItems: 'center', gap: 4 },
  status: {
    minHeight: 30,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.field,
  },
  calm: { backgroundColor: palette.infoTint },
  urgent: { backgroundColor: palette.live },
}));
