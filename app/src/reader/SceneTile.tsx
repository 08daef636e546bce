import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { getLayerStyle } from '../platform/layers';
import type { Tile } from './scene/geometry';
import { TileView, type TileContent } from './TileView';
import { useMarkTileLoaded, type LoadedTiles } from './useLoadedTiles';

interface SceneTileProps extends TileContent {
  tile: Tile;
  tileIndex: number;
  loadedTiles: LoadedTiles;
  visibleSpreadIndex: SharedValue<number>;
  isHidden: boolean;
}

/** A tile in the scene. Upcoming pages are mounted but transparent, so a turn is only a change of opacity. */
export const SceneTile = memo(function SceneTile({
  tileIndex,
  loadedTiles,
  visibleSpreadIndex,
  isHidden,
  ...tileProps
}: SceneTileProps) {
  const { spreadIndex, frame } = tileProps.tile;
  const markLoaded = useMarkTileLoaded(loadedTiles, tileIndex);
  const visibility = useAnimatedStyle(() => ({ opacity: visibleSpreadIndex.get() === spreadIndex ? 1 : 0 }));
  return (
    <Animated.View
      testID="tile"
      aria-hidden={isHidden}
      style={[styles.tile, isHidden && styles.hidden, { left: frame.x, top: frame.y }, visibility]}
    >
      <TileView {...tileProps} onLoadEnd={markLoaded} />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  tile: { ...getLayerStyle('opacity'), position: 'absolute' },
  hidden: { pointerEvents: 'none' },
});
