import { getItem, locateMeasure } from '@tactus/core';
import { useImperativeHandle, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { StrokeTool } from '../markings/strokes';
import { getLayerStyle } from '../platform/layers';
import { readPosition, usePositionSelector } from '../transport/playhead';
import { NextLinePreview } from './NextLinePreview';
import { PendingTurn } from './PendingTurn';
import { ReadLine } from './ReadLine';
import { getInitialView, listVisiblePageIndexes } from './scene/initialView';
import { getBarRow } from './scene/lookahead';
import { SceneTiles, type SceneContent } from './SceneTiles';
import { StrokePreview } from './StrokePreview';
import { readCamera, useCamera, useRoundedZoom } from './useCamera';
import { useLoadedTiles } from './useLoadedTiles';
import { useReadHead } from './useReadHead';
import { useSceneGestures, type SceneHandlers } from './useSceneGestures';
import { useSceneWheel } from './useSceneWheel';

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
  const camera = useCamera(scene, initialView);
  const roundedZoom = useRoundedZoom(camera);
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
          <SceneTiles {...content} camera={camera} initialView={initialView} loadedTiles={loadedTiles} />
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
            zoom={roundedZoom}
          />
        )}
        {scene.mode === 'page' && <PendingTurn scene={scene} camera={camera} loadedTiles={loadedTiles} />}
        {strokeTool && (
          <StrokePreview
            points={strokePoints}
            camera={camera}
            tool={strokeTool}
            pageWidth={getItem(scene.tiles, 0).pageSize.width * roundedZoom}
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
