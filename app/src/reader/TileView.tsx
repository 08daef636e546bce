import { getItem } from '@tactus/core';
import { memo, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { PendingState } from '../components/StateView';
import { usePageImage } from '../offline/pageImages';
import type { SavedSheet } from '../offline/tables';
import { useIsDark } from '../theme';
import type { Tile } from './scene/geometry';

export interface TileContent {
  savedSheet: SavedSheet;
  /** Draws over a tile, in the tile's own pixels. */
  renderOverlay?: (tile: Tile) => ReactNode;
}

interface TileViewProps extends TileContent {
  tile: Tile;
}

export const TileView = memo(function TileView({ tile, savedSheet, renderOverlay }: TileViewProps) {
  const { pageIndex, crop, frame, pageSize } = tile;
  const image = usePageImage({
    storageKey: savedSheet.sheet.storageKey,
    pageIndex,
    rotation: getItem(savedSheet.pages, pageIndex).rotation,
    size: 'full',
    isInverted: useIsDark(),
  });
  return (
    <View style={[styles.tile, { width: frame.width, height: frame.height }]}>
      {image.data ? (
        <Image
          aria-label={`Page ${pageIndex + 1}`}
          source={{ uri: image.data }}
          fadeDuration={0}
          resizeMode="stretch"
          // Android would otherwise decode at the view's size, which blurs when zoomed.
          resizeMethod="none"
          style={[
            styles.page,
            pageSize,
            { left: -crop.left * pageSize.width, top: -crop.top * pageSize.height },
          ]}
        />
      ) : (
        <PendingState
          queries={[image]}
          loadingMessage={`Drawing page ${pageIndex + 1}…`}
          needsNetwork={false}
        />
      )}
      {renderOverlay?.(tile)}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
  page: { position: 'absolute' },
});
