import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';

import { getLayerStyle } from '../platform/layers';
import { createStyles } from '../theme';
import type { Playhead } from '../transport/playhead';
import { getFollowingCamera } from './scene/camera';
import { scrollCamera, type CameraValues } from './useCamera';
import type { ReadHead } from './useReadHead';

const LINE_THICKNESS = 3;

interface ReadLineProps {
  head: ReadHead;
  playhead: Playhead;
  camera: CameraValues;
}

/** Turns and scrolls to the read line whenever it moves. While it is still, the camera is the user's. */
function useFollowingCamera(
  camera: CameraValues,
  { row, rowOffset }: ReadHead,
  { playback, position }: Playhead,
): void {
  const { bounds, zoom } = camera;
  const { startAtServerMs } = playback.cue;
  useAnimatedReaction(
    () => ({
      startAtServerMs,
      row: row.get(),
      progress: position.get().index + position.get().fraction,
      target: getFollowingCamera(bounds, row.get(), rowOffset.get(), zoom.get()),
    }),
    (current, previous) => {
      const isNewCue = current.startAtServerMs !== previous?.startAtServerMs;
      if (!isNewCue && current.progress === previous.progress) return;
      camera.x.set(current.target.x);
      if (camera.spreadIndex.get() !== current.row.spreadIndex) {
        camera.spreadIndex.set(current.row.spreadIndex);
        camera.y.set(current.target.y);
      } else if (isNewCue || current.row !== previous.row) {
        scrollCamera(camera, current.target.y);
      } else if (current.target.y !== previous.target.y) {
        camera.y.set(current.target.y);
      }
    },
  );
}

/** The tinted row, the rule that grows under it and the tick at its head. They move without React renders. */
export function ReadLine({ head, playhead, camera }: ReadLineProps) {
  const styles = useStyles();
  const { row, rowOffset } = head;
  useFollowingCamera(camera, head, playhead);

  const rowStyle = useAnimatedStyle(() => {
    const { frame, angle } = row.get();
    return {
      width: frame.width,
      height: frame.height,
      transform: [{ translateX: frame.x }, { translateY: frame.y }, { rotate: `${angle}rad` }],
    };
  });
  const headStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: rowOffset.get() + LINE_THICKNESS / 2 }],
  }));

  return (
    <Animated.View testID="current-line" style={[styles.row, rowStyle]}>
      <Animated.View style={[styles.rule, headStyle]}>
        <Animated.View testID="read-line" style={styles.tick} />
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStyles((palette) => ({
  row: { position: 'absolute', overflow: 'hidden', backgroundColor: palette.lineTint },
  // Starts outside the row on the left and slides in, so that one transform moves both the rule and the tick.
  rule: {
    ...getLayerStyle('transform'),
    left: '-100%',
    width: '100%',
    height: '100%',
    alignItems: 'flex-end',
    borderBottomWidth: LINE_THICKNESS,
    borderColor: palette.readLine,
  },
  tick: { flex: 1, width: LINE_THICKNESS, opacity: 0.85, backgroundColor: palette.readLine },
}));
