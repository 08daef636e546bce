import { getItem, getPrintedNumber, locateMeasure, type BarTable } from '@tactus/core';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../components/AppText';
import { createStyles } from '../theme';
import { usePositionSelector, type Playhead } from '../transport/playhead';
import { projectRectangle } from './scene/camera';
import type { Scene, Tile } from './scene/geometry';
import { createPreviewTile, findDestination, PREVIEW_LABEL_HEIGHT } from './scene/lookahead';
import { TileView, type TileContent } from './TileView';
import { readCamera, type CameraValues } from './useCamera';
import { useReadHead } from './useReadHead';

interface NextLinePreviewProps extends TileContent {
  scene: Scene;
  table: BarTable;
  playhead: Playhead;
  camera: CameraValues;
  zoom: number;
}

function PreviewStrip({
  scene,
  table,
  playhead,
  camera,
  savedSheet,
  renderOverlay,
  tile,
  measure,
}: NextLinePreviewProps & { tile: Tile; measure: number }) {
  const styles = useStyles();
  const { row } = useReadHead(scene, table, playhead);
  const top = tile.frame.y - PREVIEW_LABEL_HEIGHT;
  const bottom = tile.frame.y + tile.frame.height;
  // Checked on the UI thread, because React learns of a turn or a scroll a frame later.
  const visibility = useAnimatedStyle(() => {
    const { y, height } = projectRectangle(readCamera(camera), row.get().frame);
    return { opacity: y < bottom && y + height > top ? 0 : 1 };
  });
  return (
    <Animated.View testID="next-line" aria-hidden style={[styles.strip, { top }, visibility]}>
      <AppText variant="badge" color="info" allowFontScaling={false} style={styles.label}>
        Next: measure {getPrintedNumber(playhead.playback.cue.roadmap, measure)}
      </AppText>
      <View style={{ marginLeft: tile.frame.x }}>
        <TileView tile={tile} savedSheet={savedSheet} renderOverlay={renderOverlay} />
      </View>
    </Animated.View>
  );
}

/** Shows the next line to be played while it is off screen: on another page, or across a repeat or a jump. */
export function NextLinePreview(props: NextLinePreviewProps) {
  const { scene, table, playhead, zoom } = props;
  const { playback, isPlaying } = playhead;
  const index = usePositionSelector(playhead, (position) => position.index);
  const { barIndex } = locateMeasure(table, getItem(playback.timeline.order, index), 0);
  const destination = isPlaying ? findDestination(scene, table, playback, index) : undefined;
  const tile = destination && createPreviewTile(scene, table, barIndex, destination, zoom);
  return tile ? <PreviewStrip {...props} tile={tile} measure={destination.measure} /> : null;
}

const useStyles = createStyles((palette) => ({
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: palette.paper,
    boxShadow: `0 0 0 2px ${palette.link}`,
    pointerEvents: 'none',
  },
  label: {
    height: PREVIEW_LABEL_HEIGHT,
    lineHeight: PREVIEW_LABEL_HEIGHT,
    paddingHorizontal: 12,
    backgroundColor: palette.infoTint,
  },
}));
