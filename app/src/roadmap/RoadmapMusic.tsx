import { createTransport, getItem, locateMeasure, type BarTable, type MeasureRange } from '@tactus/core';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import type { SavedSheet } from '../offline/tables';
import { MusicView } from '../reader/MusicView';
import type { Tile } from '../reader/scene/geometry';
import { usePalette } from '../theme';
import { usePlayhead } from '../transport/playhead';
import { abbreviateSign, type BarSign } from './barSigns';

/** The editor plays nothing, so its playhead is never shown or started. */
const IDLE_TRANSPORT = createTransport({ roadmap: {}, lastMeasure: 1 }, 1);

interface RoadmapMusicProps {
  savedSheet: SavedSheet;
  table: BarTable;
  signs: BarSign[];
  onBarPress: (bar: MeasureRange) => void;
}

/** Outlines each bar of a tile that has signs, and names them. */
function SignLabels({ tile, table, signs }: Pick<RoadmapMusicProps, 'table' | 'signs'> & { tile: Tile }) {
  const { action, lineTint } = usePalette();
  const { crop, pageSize } = tile;
  const getBarIndex = (sign: BarSign) =>
    locateMeasure(table, table.firstMeasure + sign.measureIndex, 0).barIndex;
  return [...new Set(signs.map(getBarIndex))].map((barIndex) => {
    const bar = getItem(table.bars, barIndex);
    const line = getItem(table.lines, bar.lineIndex);
    if (line.pageIndex !== tile.pageIndex) return null;
    const frame = {
      left: (bar.left - crop.left) * pageSize.width,
      top: (line.cropTop - crop.top) * pageSize.height,
      width: (bar.right - bar.left) * pageSize.width,
      height: (line.cropBottom - line.cropTop) * pageSize.height,
    };
    return (
      <View
        key={barIndex}
        aria-hidden
        style={[styles.bar, frame, { borderColor: action, backgroundColor: lineTint }]}
      >
        <AppText
          variant="badge"
          color="onFill"
          allowFontScaling={false}
          style={[styles.label, { backgroundColor: action }]}
        >
          {signs
            .filter((sign) => getBarIndex(sign) === barIndex)
            .map(abbreviateSign)
            .join(' ')}
        </AppText>
      </View>
    );
  });
}

export function RoadmapMusic({ savedSheet, table, signs, onBarPress }: RoadmapMusicProps) {
  return (
    <MusicView
      savedSheet={savedSheet}
      table={table}
      playhead={usePlayhead(IDLE_TRANSPORT, null)}
      hasReadLine={false}
      renderOverlay={(tile) => <SignLabels tile={tile} table={table} signs={signs} />}
      onBarPress={({ firstMeasure, measureCount }) =>
        onBarPress({ from: firstMeasure, to: firstMeasure + measureCount - 1 })
      }
    />
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', borderWidth: 1, borderRadius: 4, overflow: 'hidden', pointerEvents: 'none' },
  label: { paddingHorizontal: 2 },
});
