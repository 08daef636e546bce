import { getItem, locateMeasure, type BarTable } from '@tactus/core';
import { useImperativeHandle, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { StrokeTool } from '../markings/strokes';
import { getLayerStyle } from '../platform/layers';
import { readPosition, usePositionSelector, type Playhead } from '../transport/playhead';
import { NextLinePreview } from './NextLinePreview';
import { ReadLine } from './ReadLine';
import type { Scene } from './scene/geometry';
import { getInitialView, listVisiblePageIndexes } from './scene/initialView';
import { findDestination, getBarRow } from './scene/lookahead';
import { listMountedTileIndexes, type ViewWindow } from './scene/mountedTiles';
import { SceneTile } from './SceneTile';
import { StrokePreview } from './StrokePreview';
import type { TileContent } from './TileView';
import { readCamera, useCamera, type CameraValues } from './useCamera';
import { useLoadedTiles, type LoadedTiles } from './useLoadedTiles';
import { useReadHead } from './useReadHead';
import { useSceneGestures, type SceneHandlers } from './useSceneGestures';
import { useSceneWheel } from './useSceneWheel';

interface SceneContent extends TileContent {
  scene: Scene;
  playhead: Playhead;
  /** The bars that the read line follows. Without them there is no read line. */
  table: BarTable | undefined;
}

export interface SceneViewProps extends SceneContent, SceneHandlers {
  strokeTool?: StrokeTool;
}

export interface SceneViewHandle {
  listVisiblePageIndexes(): number[];
}

interface SceneHandoverProps {
  ref: Ref<SceneViewHandle>;
  /** Lists the visible pages of the scene that this one replaces. */
  listPreviousPageIndexes: () => number[];
}

function SceneTiles({
  scene,
  table,
  playhead,
  camera,
  view,
  ...content
}: SceneContent & { camera: CameraValues; view: ViewWindow; loadedTiles: LoadedTiles }) {
  const tileIndexes = usePositionSelector(playhead, ({ index, measure }) => {
    const barIndexes = table
      ? [
          locateMeasure(table, measure, 0).barIndex,
          findDestination(scene, table, playhead.playback, index)?.barIndex,
        ]
      : [];
    const rows = barIndexes
      .filter((barIndex) => barIndex !== undefined)
      .map((barIndex) => getBarRow(scene, barIndex));
    return listMountedTileIndexes(scene, view, rows);
  });
  return tileIndexes.map((tileIndex) => {
    const tile = getItem(scene.tiles, tileIndex);
    return (
      <SceneTile
        key={tileIndex}
        {...content}
        tile={tile}
        tileIndex={tileIndex}
        visibleSpreadIndex={camera.spreadIndex}
        isHidden={tile.spreadIndex !== view.spreadIndex}
      />
    );
  });
}

/** Draws a scene. Its pages, markings and read line move under one transform. */
export function SceneView({
  ref,
  listPreviousPageIndexes,
  onTap,
  onStroke,
  strokeTool,
  ...content
}: SceneViewProps & SceneHandoverProps) {
  const { scene, table, playhead, ...tileContent } = content;
  const head = useReadHead(scene, table, playhead);
  const loadedTiles = useLoadedTiles();
  const [initialView] = useState(() => {
    const row = table && getBarRow(scene, locateMeasure(table, readPosition(playhead).measure, 0).barIndex);
    return getInitialView(scene, row, playhead.isPlaying ? [] : listPreviousPageIndexes());
  });
  const { camera, view } = useCamera(scene, initialView);
  useImperativeHandle(ref, () => ({
    listVisiblePageIndexes: () => listVisiblePageIndexes(scene, camera.spreadIndex.get(), readCamera(camera)),
  }));
  const isDriven = usePositionSelector(
    playhead,
    ({ phase, measure }) =>
      table !== undefined && playhead.isPlaying && phase !== 'ended' && measure <= table.lastMeasure,
  );
  const { gesture, strokePoints } = useSceneGestures(scene, camera, isDriven, { onTap, onStroke });
  const viewRef = useSceneWheel(scene, camera, isDriven);
  const { x, y, zoom } = camera;
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View ref={viewRef} testID="music" collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View
          style={[
            styles.content,
            scene.mode === 'line' && styles.scrolling,
            { width: scene.viewport.width, height: scene.contentHeight },
            cameraStyle,
          ]}
        >
          <SceneTiles {...content} camera={camera} view={view} loadedTiles={loadedTiles} />
          {table && <ReadLine head={head} playhead={playhead} camera={camera} loadedTiles={loadedTiles} />}
        </Animated.View>
        {table && (
          <NextLinePreview
            content={tileContent}
            scene={scene}
            table={table}
            playhead={playhead}
            head={head}
            camera={camera}
            zoom={view.zoom}
          />
        )}
        {strokeTool && (
          <StrokePreview
            points={strokePoints}
            camera={camera}
            tool={strokeTool}
            pageWidth={getItem(scene.tiles, 0).pageSize.width * view.zoom}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { position: 'absolute', transformOrigin: 'top left' },
  // Not for page view: a browser does not redraw such a layer sharply when it is zoomed.
  scrolling: getLayerStyle('transform'),
});
