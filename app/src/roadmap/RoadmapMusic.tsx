import type { BarTable } from '@tactus/core';
import { useMemo } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { listPageAspectRatios } from '../offline/savedSheets';
import { buildLineScene } from '../reader/scene/lineScene';
import { useViewSize } from '../reader/useViewSize';
import { createStyles } from '../theme';
import { RoadmapLine, type SignedMusicProps } from './RoadmapLine';

/** A sheet's lines, enlarged as in the reader's line view so that a bar is wide enough to tap. */
export function RoadmapMusic({ table, ...musicProps }: SignedMusicProps & { table: BarTable }) {
  const styles = useStyles();
  const { savedSheet } = musicProps;
  const { size, viewRef, handleLayout } = useViewSize();
  const width = size?.width;
  const { height } = useWindowDimensions();
  const scene = useMemo(() => {
    const aspectRatios = listPageAspectRatios(savedSheet);
    return width === undefined ? undefined : buildLineScene(table, aspectRatios, { width, height });
  }, [height, savedSheet, table, width]);

  return (
    <View ref={viewRef} style={styles.paper} onLayout={handleLayout}>
      {scene && (
        <FlatList
          tabIndex={0}
          data={scene.tiles}
          windowSize={5}
          renderItem={({ item: tile, index: rowIndex }) => (
            <RoadmapLine
              {...musicProps}
              tile={tile}
              bars={table.bars.filter((_, barIndex) => scene.rowIndexes[barIndex] === rowIndex)}
            />
          )}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  paper: { flex: 1, backgroundColor: palette.paper },
}));
