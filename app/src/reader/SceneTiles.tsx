import { getItem, locateMeasure, type BarTable } from '@tactus/core';
import { useEffect, useState } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { usePositionSelector, type Playhead } from '../transport/playhead';
import type { Scene } from './scene/geometry';
import type { InitialView } from './scene/initialView';
import { findDestination, getBarRow } from './scene/lookahead';
import { listMountedTileIndexes, listWindowTileIndexes, type ViewWindow } from './scene/mountedTiles';
import { SceneTile } from './SceneTile';
import type { TileContent } from './TileView';
import type { CameraValues } from './useCamera';
import type { LoadedTiles } from './useLoadedTiles';
import { usePrerenderedPages } from './usePrerenderedPages';
import { useSharedValueState } from './useSharedValueState';

/** Lets a spread be drawn before its neighbours, and keeps their mounting out of the frames of a turn. */
const NEIGHBOUR_DELAY_MS = 100;

export interface SceneContent extends TileContent {
  scene: Scene;
  playhead: Playhead;
  /** The bars that the read line follows. Without them there is no read line. */
  table: BarTable | undefined;
}

interface SceneTilesProps extends SceneContent {
  camera: CameraValues;
  initialView: InitialView;
  loadedTiles: LoadedTiles;
}

function useViewWindow({ bounds, y, zoom, spreadIndex }: CameraValues, initialView: InitialView): ViewWindow {
  const { height } = bounds.viewport;
  const top = useDerivedValue(() => Math.floor(-y.get() / zoom.get() / height) * height);
  return {
    spreadIndex: useSharedValueState(spreadIndex, initialView.spreadIndex),
    top: useSharedValueState(top, -initialView.y),
  };
}

/** Returns the indexes of the target spread and, once it has stopped changing, of its neighbours. */
function useTurnSpreadIndexes(camera: CameraValues, initialView: InitialView): number[] {
  const targetIndex = useSharedValueState(camera.targetSpreadIndex, initialView.spreadIndex);
  const [nearbyIndexes, setNearbyIndexes] = useState<number[]>([]);
  useEffect(() => {
    const indexes = [targetIndex - 1, targetIndex, targetIndex + 1];
    const timer = setTimeout(() => setNearbyIndexes(indexes), NEIGHBOUR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [targetIndex]);
  return [targetIndex, ...nearbyIndexes];
}

/** Returns the indexes of the read line's tile and of its destination's. */
function useReadLineTileIndexes(scene: Scene, table: BarTable | undefined, playhead: Playhead): number[] {
  return usePositionSelector(playhead, ({ index, measure }) => {
    if (!table) return [];
    return [locateMeasure(table, measure, 0), findDestination(scene, table, playhead.playback, index)]
      .filter((location) => location !== undefined)
      .map(({ barIndex }) => getBarRow(scene, barIndex).tileIndex);
  });
}

/** Mounts the tiles that are on screen or may be next, and draws the pages after them. */
export function SceneTiles({ scene, table, playhead, camera, initialView, ...tileProps }: SceneTilesProps) {
  const view = useViewWindow(camera, initialView);
  const turnSpreadIndexes = useTurnSpreadIndexes(camera, initialView);
  const readLineTileIndexes = useReadLineTileIndexes(scene, table, playhead);
  const [firstTileIndex = 0] = listWindowTileIndexes(scene, view);
  const firstPageIndex = getItem(scene.tiles, firstTileIndex).pageIndex;
  usePrerenderedPages(tileProps.savedSheet, firstPageIndex, playhead.isPlaying);

  // Reanimated runs styles after the derived values that they read, but not after reactions. Reading
  // `spreadIndex` itself, one tile could be hidden a frame before another is shown.
  const { spreadIndex } = camera;
  const visibleSpreadIndex = useDerivedValue(() => spreadIndex.get());

  return listMountedTileIndexes(scene, view, turnSpreadIndexes, readLineTileIndexes).map((tileIndex) => {
    const tile = getItem(scene.tiles, tileIndex);
    return (
      <SceneTile
        key={tileIndex}
        {...tileProps}
        tile={tile}
        tileIndex={tileIndex}
        visibleSpreadIndex={visibleSpreadIndex}
        isHidden={tile.spreadIndex !== view.spreadIndex}
      />
    );
  });
}
