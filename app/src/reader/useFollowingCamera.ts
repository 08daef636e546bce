import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';

import type { Playhead } from '../transport/playhead';
import { getFollowingCamera } from './scene/camera';
import { scrollCamera, type CameraValues } from './useCamera';
import type { LoadedTiles } from './useLoadedTiles';
import type { ReadHead } from './useReadHead';

export interface FollowingCameraOptions {
  head: ReadHead;
  playhead: Playhead;
  camera: CameraValues;
  loadedTiles: LoadedTiles;
}

/**
 * Turns and scrolls to the read line whenever it moves or is cued; otherwise the camera is the user's.
 * The camera waits for a tile that has not loaded, so that a jump never shows a blank page.
 */
export function useFollowingCamera({ head, playhead, camera, loadedTiles }: FollowingCameraOptions): void {
  const { row, rowOffset } = head;
  const { bounds, zoom } = camera;
  const { cueId, isPlaying } = playhead;
  const hasNewTarget = useSharedValue(isPlaying);
  useAnimatedReaction(
    () => ({
      cueId,
      row: row.get(),
      rowOffset: rowOffset.get(),
      isLoaded: row.get().tileIndex in loadedTiles.get(),
      target: getFollowingCamera(bounds, row.get(), rowOffset.get(), zoom.get()),
    }),
    (current, previous) => {
      if (!previous) return;
      // While stopped, `row` and `rowOffset` also change when the viewport is resized.
      if (current.cueId !== previous.cueId || (isPlaying && current.row !== previous.row))
        hasNewTarget.set(true);
      const hasMoved = hasNewTarget.get() || (isPlaying && current.rowOffset !== previous.rowOffset);
      if (!hasMoved || !current.isLoaded) return;
      camera.x.set(current.target.x);
      camera.targetSpreadIndex.set(current.row.spreadIndex);
      if (camera.spreadIndex.get() !== current.row.spreadIndex) {
        camera.spreadIndex.set(current.row.spreadIndex);
        camera.y.set(current.target.y);
      } else if (hasNewTarget.get()) {
        scrollCamera(camera, current.target.y);
      } else if (current.target.y !== previous.target.y) {
        camera.y.set(current.target.y);
      }
      hasNewTarget.set(false);
    },
  );
}
