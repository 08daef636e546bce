import type { StaffLine } from '@tactus/core';
import { View } from 'react-native';

import type { Size } from '../../reader/scene/geometry';
import { createStyles } from '../../theme';
import { getEditableBars } from '../draft/barEdits';
import { DOUBT_MARKER_SIZE, DoubtMarker } from './DoubtMarker';

/** Points by which a band extends above and below its staff, so that a one-line staff has a visible band. */
const BAND_PADDING = 3;

/** Returns the unrotated rectangle of a line's band, in points on a page of `pageSize`. */
export function getBandFrame(line: StaffLine, pageSize: Size) {
  return {
    left: line.leftFraction * pageSize.width,
    top: line.topFraction * pageSize.height - BAND_PADDING,
    width: (line.rightFraction - line.leftFraction) * pageSize.width,
    height: (line.bottomFraction - line.topFraction) * pageSize.height + 2 * BAND_PADDING,
  };
}

interface LineBandProps {
  line: StaffLine;
  pageWidth: number;
  isSelected?: boolean;
}

/** Fills its parent with the tint and the barlines of one line. */
export function LineBand({ line, pageWidth, isSelected }: LineBandProps) {
  const styles = useStyles();
  const innerBarlines = getEditableBars(line).barlines.slice(1, -1);
  return (
    <View style={styles.container}>
      <View style={[styles.band, line.doubtful && styles.doubtful, isSelected && styles.selected]} />
      {innerBarlines.map((x, index) => (
        <View key={index} style={[styles.barline, { left: (x - line.leftFraction) * pageWidth }]} />
      ))}
      {line.doubtful && (
        <View style={styles.marker}>
          <DoubtMarker />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  container: { flex: 1, justifyContent: 'center' },
  band: {
    flex: 1,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: palette.lineTint,
    backgroundColor: palette.lineTint,
  },
  doubtful: { borderColor: palette.warning, backgroundColor: palette.highlighter },
  selected: { borderWidth: 2, borderColor: palette.link },
  barline: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 2,
    marginLeft: -1,
    backgroundColor: palette.link,
  },
  marker: { position: 'absolute', left: -DOUBT_MARKER_SIZE },
}));
