import type { BarTable } from '@tactus/core';
import { memo } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '../components/AppText';
import { createStyles, RADIUS } from '../theme';
import { BeatDots } from './BeatDots';
import type { Playhead } from './playhead';
import type { PlayStatus } from './status';
import { useReadout } from './useReadout';

interface ReadoutProps {
  playhead: Playhead;
  isLive: boolean;
  table?: BarTable;
  /** Shown in place of the status of the music. */
  overrideMessage?: string;
}

interface FigureProps {
  label: string;
  value: number;
  testID: string;
  style?: ViewStyle;
}

// `Figure` and `Status` are memoized because `Readout` renders at every barline.
const Figure = memo(function Figure({ label, value, testID, style }: FigureProps) {
  return (
    <View style={[useStyles().figure, style]}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText testID={testID} variant="number">
        {value}
      </AppText>
    </View>
  );
});

const Status = memo(function Status({
  playhead,
  message,
  isUrgent,
}: Partial<PlayStatus> & { playhead: Playhead }) {
  const styles = useStyles();
  return (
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
  );
});

/** The measure, the beat, the status and the tempo. Its height is constant, so the music above it never moves. */
export function Readout({ playhead, isLive, table, overrideMessage }: ReadoutProps) {
  const styles = useStyles();
  const { printedMeasure, passLabel, loopLabel, tempoBpm, message, isUrgent } = useReadout(
    playhead,
    isLive,
    table,
  );
  return (
    <View style={styles.readout}>
      <Figure label={passLabel ?? 'Measure'} value={printedMeasure} testID="measure-readout" />
      <Status
        playhead={playhead}
        message={overrideMessage ?? message ?? loopLabel}
        isUrgent={overrideMessage === undefined && isUrgent}
      />
      <Figure label="BPM" value={tempoBpm} testID="tempo-readout" style={styles.tempo} />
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
