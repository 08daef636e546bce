import { getItem, getPrintedNumber, locateMeasure, type BarTable } from '@tactus/core';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../components/AppText';
import { createStyles } from '../theme';
import { usePositionSelector, type Playhead } from '../transport/playhead';
import { projectRectangle } from './scene/camera';
import { areOverlapping, type Scene } from './scene/geometry';
import { findDestination } from './scene/lookahead';
import { createPreview, PREVIEW_LABEL_HEIGHT, type Preview } from './scene/preview';
import { TileView, type TileContent } from './TileView';
import { readCamera, type CameraValues } from './useCamera';
import type { ReadHead } from './useReadHead';

interface PreviewContext {
  content: TileContent;
  head: ReadHead;
  camera: CameraValues;
}

interface NextLinePreviewProps extends PreviewContext {
  scene: Scene;
  table: BarTable;
  playhead: Playhead;
  zoom: number;
}

function PreviewPanel({
  content,
  head: { row },
  camera,
  frame,
  tile,
  label,
}: PreviewContext & Preview & { label: string }) {
  const styles = useStyles();
  // Checked on the UI thread, because React learns of a turn or a scroll a frame later.
  const visibility = useAnimatedStyle(() => ({
    opacity: areOverlapping(projectRectangle(readCamera(camera), row.get().frame), frame) ? 0 : 1,
  }));
  return (
    <Animated.View
      testID="next-line"
      aria-hidden
      style={[styles.panel, { left: frame.x, top: frame.y, width: frame.width }, visibility]}
    >
      <AppText variant="badge" color="info" allowFontScaling={false} style={styles.label}>
        {label}
      </AppText>
      <TileView {...content} tile={tile} />
    </Animated.View>
  );
}

/** Shows the next line to be played while it is off screen: on another page, or across a repeat or a jump. */
export function NextLinePreview({ scene, table, playhead, zoom, ...context }: NextLinePreviewProps) {
  const { playback, isPlaying } = playhead;

  function findPreview(index: number) {
    const destination = findDestination(scene, table, playback, index);
    if (!destination) return undefined;
    const { barIndex } = locateMeasure(table, getItem(playback.timeline.order, index), 0);
    const preview = createPreview(scene, table, barIndex, destination, zoom);
    const label = `Next: measure ${getPrintedNumber(playback.cue.roadmap, destination.measure)}`;
    return preview && { ...preview, label };
  }

  // Null for the measures that have no preview, so that they cause no render.
  const previewIndex = usePositionSelector(playhead, ({ index }) =>
    isPlaying && findPreview(index) ? index : null,
  );
  const preview = previewIndex === null ? undefined : findPreview(previewIndex);
  return preview && <PreviewPanel {...context} {...preview} />;
}

const useStyles = createStyles((palette) => ({
  panel: {
    position: 'absolute',
    alignItems: 'center',
    backgroundColor: palette.paper,
    boxShadow: `0 0 0 2px ${palette.link}`,
    pointerEvents: 'none',
  },
  label: {
    alignSelf: 'stretch',
    height: PREVIEW_LABEL_HEIGHT,
    lineHeight: PREVIEW_LABEL_HEIGHT,
    paddingHorizontal: 12,
    backgroundColor: palette.infoTint,
  },
}));
