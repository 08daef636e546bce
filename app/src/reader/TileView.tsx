import { memo, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { PendingState } from '../components/StateView';
import { createReaderImageRequest, usePageImage } from '../offline/pageImages';
import type { SavedSheet } from '../offline/tables';
import { PageImage } from '../platform/PageImage';
import { createStyles, useIsDark } from '../theme';
import type { Tile } from './scene/geometry';

export interface TileContent {
  savedSheet: SavedSheet;
  /** Draws over a tile, in the tile's own pixels. */
  renderOverlay?: (tile: Tile) => ReactNode;
}

interface TileViewProps extends TileContent {
  tile: Tile;
  /** Called once the tile shows its picture or an error. */
  onLoadEnd?: () => void;
}

export const TileView = memo(function TileView({
  tile,
  savedSheet,
  renderOverlay,
  onLoadEnd,
}: TileViewProps) {
  const styles = useStyles();
  const { pageIndex, crop, frame, pageSize, overlap } = tile;
  const image = usePageImage(createReaderImageRequest(savedSheet, pageIndex, useIsDark()));
  useEffect(() => {
    if (image.isError) onLoadEnd?.();
  }, [image.isError, onLoadEnd]);

  return (
    <View style={[styles.tile, { width: frame.width, height: frame.height }]}>
      {image.data ? (
        <PageImage
          label={`Page ${pageIndex + 1}`}
          uri={image.data}
          onLoadEnd={onLoadEnd}
          style={{
            position: 'absolute',
            left: -crop.left * pageSize.width,
            top: -crop.top * pageSize.height,
            ...pageSize,
          }}
        />
      ) : (
        <PendingState
          queries={[image]}
          loadingMessage={`Drawing page ${pageIndex + 1}…`}
          needsNetwork={false}
        />
      )}
      {overlap && (
        <View style={[styles.overlap, { borderTopWidth: overlap.top, borderBottomWidth: overlap.bottom }]} />
      )}
      {renderOverlay?.(tile)}
    </View>
  );
});

const useStyles = createStyles((palette) => ({
  tile: { overflow: 'hidden' },
  // Dims the ink that may belong to another staff.
  overlap: {
    position: 'absolute',
    inset: 0,
    opacity: 0.5,
    borderColor: palette.paper,
    pointerEvents: 'none',
  },
}));
