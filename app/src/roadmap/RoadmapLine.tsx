import {
  getFirstMeasure,
  getPrintedNumber,
  type MeasureRange,
  type PrintedBar,
  type Roadmap,
} from '@tactus/core';
import { Pressable, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Row } from '../components/Row';
import type { SavedSheet } from '../offline/tables';
import type { Tile } from '../reader/scene/geometry';
import { TileView } from '../reader/TileView';
import { createStyles } from '../theme';
import { abbreviateSign, listSignsInRange, type BarSign } from './barSigns';

export interface SignedMusicProps {
  savedSheet: SavedSheet;
  numbering: Roadmap;
  signs: BarSign[];
  onBarPress: (bar: MeasureRange) => void;
}

interface RoadmapLineProps extends SignedMusicProps {
  tile: Tile;
  /** The bars that `tile` shows. */
  bars: PrintedBar[];
}

/** A slice of a line. Each bar's number and signs stand above the picture, in a strip that grows to fit them. */
export function RoadmapLine({ savedSheet, numbering, signs, onBarPress, tile, bars }: RoadmapLineProps) {
  const styles = useStyles();
  const { crop, frame, pageSize } = tile;

  function renderBar({ firstMeasure, measureCount, left, right }: PrintedBar, index: number) {
    // The clef and key count as part of the first bar.
    const width = (right - (index === 0 ? crop.left : left)) * pageSize.width;
    const range = { from: firstMeasure, to: firstMeasure + measureCount - 1 };
    const barSigns = listSignsInRange(signs, getFirstMeasure(numbering), range);
    return (
      <Pressable
        key={firstMeasure}
        testID={`bar-${firstMeasure}`}
        tabIndex={-1}
        onPress={() => onBarPress(range)}
        style={({ pressed }) => [
          styles.bar,
          { width, paddingBottom: frame.height },
          (pressed || barSigns.length > 0) && styles.tinted,
        ]}
      >
        <Row style={styles.labels}>
          {barSigns.map((sign, signIndex) => (
            <AppText
              key={signIndex}
              testID="sign-label"
              variant="badge"
              color="onFill"
              allowFontScaling={false}
              style={styles.label}
            >
              {abbreviateSign(sign)}
            </AppText>
          ))}
        </Row>
        <AppText variant="badge" color="muted" numberOfLines={1} allowFontScaling={false}>
          {getPrintedNumber(numbering, firstMeasure)}
        </AppText>
      </Pressable>
    );
  }

  return (
    <View style={[styles.line, { marginLeft: frame.x }]}>
      <View testID="line-picture" style={styles.picture}>
        <TileView tile={tile} savedSheet={savedSheet} />
      </View>
      <View aria-hidden style={styles.bars}>
        {bars.map(renderBar)}
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  line: { marginTop: 8 },
  picture: { position: 'absolute', bottom: 0 },
  bars: { flexDirection: 'row' },
  bar: { justifyContent: 'flex-end', borderRadius: 4, overflow: 'hidden' },
  tinted: { backgroundColor: palette.lineTint },
  labels: { gap: 2 },
  label: { minWidth: 18, textAlign: 'center', padding: 2, borderRadius: 4, backgroundColor: palette.action },
}));
