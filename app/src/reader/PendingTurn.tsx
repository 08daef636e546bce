import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useDerivedValue } from 'react-native-reanimated';

import { Badge } from '../components/Badge';
import type { Scene } from './scene/geometry';
import { moveCamera, type CameraValues } from './useCamera';
import type { LoadedTiles } from './useLoadedTiles';
import { useSharedValueState } from './useSharedValueState';

interface PendingTurnProps {
  scene: Scene;
  camera: CameraValues;
  loadedTiles: LoadedTiles;
}

/**
 * Completes a turn by hand in page view once the target spread has loaded. Until then the current spread
 * stays on screen, with the number of the page that is loading.
 */
export function PendingTurn({ scene, camera, loadedTiles }: PendingTurnProps) {
  const { spreadIndex, targetSpreadIndex } = camera;
  // In page view, a page's index is also its tile's.
  const spreadIndexesByPage = useMemo(() => scene.tiles.map((tile) => tile.spreadIndex), [scene]);
  const loadingPageIndex = useDerivedValue(() => {
    const [targetIndex, loaded] = [targetSpreadIndex.get(), loadedTiles.get()];
    if (targetIndex === spreadIndex.get()) return -1;
    return spreadIndexesByPage.findIndex(
      (index, pageIndex) => index === targetIndex && !(pageIndex in loaded),
    );
  });
  useAnimatedReaction(
    () => (loadingPageIndex.get() === -1 ? targetSpreadIndex.get() - spreadIndex.get() : 0),
    (spreadOffset) => {
      if (spreadOffset === 0) return;
      spreadIndex.set(targetSpreadIndex.get());
      moveCamera(camera, { x: 0, y: spreadOffset > 0 ? 0 : -Infinity, zoom: camera.zoom.get() });
    },
  );

  const pageIndex = useSharedValueState(loadingPageIndex, -1);
  if (pageIndex === -1) return null;
  return (
    <View role="status" style={styles.status}>
      <Badge label={`Turning to page ${pageIndex + 1}…`} tone="info" />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { position: 'absolute', bottom: 8, alignSelf: 'center', pointerEvents: 'none' },
});
