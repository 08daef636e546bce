import { useCallback, useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

/** The mounted tiles whose picture has loaded, on the UI thread. */
export type LoadedTiles = SharedValue<Record<number, true>>;

export function useLoadedTiles(): LoadedTiles {
  return useSharedValue({});
}

/** Returns a function that adds `tileIndex` to `loadedTiles`. Unmounting removes it. */
export function useMarkTileLoaded(loadedTiles: LoadedTiles, tileIndex: number): () => void {
  // Unlike `set`, `modify` reads and writes on the UI thread, so tiles that load together lose no update.
  useEffect(
    () => () =>
      loadedTiles.modify((tiles) => {
        'worklet';
        delete tiles[tileIndex];
        return tiles;
      }),
    [loadedTiles, tileIndex],
  );
  return useCallback(
    () =>
      loadedTiles.modify((tiles) => {
        'worklet';
        return { ...tiles, [tileIndex]: true };
      }),
    [loadedTiles, tileIndex],
  );
}
