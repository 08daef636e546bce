import { buildBarTable, findBarAtPoint, type PrintedBar } from '@tactus/core';
import { useMemo, useRef } from 'react';
import { View } from 'react-native';

import { usePreference } from '../offline/preferences';
import { listPageAspectRatios } from '../offline/savedSheets';
import { createStyles, IsDarkContext } from '../theme';
import { buildLineScene } from './scene/lineScene';
import { buildPageScene } from './scene/pageScene';
import { SceneView, type SceneViewHandle, type SceneViewProps } from './SceneView';
import { useViewSize } from './useViewSize';

const EMPTY_TABLE = buildBarTable([], 1);

interface MusicViewProps extends Omit<SceneViewProps, 'scene' | 'onTap'> {
  isLineView?: boolean;
  onBarPress?: (bar: PrintedBar) => void;
}

function MeasuredMusicView({ isLineView, onBarPress, ...sceneProps }: MusicViewProps) {
  const styles = useStyles();
  const { savedSheet, table } = sceneProps;
  const { size: viewport, viewRef, handleLayout } = useViewSize();
  const sceneViewRef = useRef<SceneViewHandle>(null);

  const scene = useMemo(() => {
    if (!viewport) return undefined;
    const aspectRatios = listPageAspectRatios(savedSheet);
    return isLineView && table
      ? buildLineScene(table, aspectRatios, viewport)
      : buildPageScene(table ?? EMPTY_TABLE, aspectRatios, viewport);
  }, [isLineView, savedSheet, table, viewport]);

  return (
    <View ref={viewRef} testID="paper" style={styles.paper} onLayout={handleLayout}>
      {scene && (
        <SceneView
          // The camera's values mean nothing in a scene with other spreads.
          key={`${savedSheet.sheet.storageKey} ${scene.mode} ${scene.spreadCount} ${scene.viewport.width}`}
          {...sceneProps}
          ref={sceneViewRef}
          listPreviousPageIndexes={() => sceneViewRef.current?.listVisiblePageIndexes() ?? []}
          scene={scene}
          onTap={(pageIndex, { x, y }) => {
            const bar = table && findBarAtPoint(table, pageIndex, x, y);
            if (bar) onBarPress?.(bar);
          }}
        />
      )}
    </View>
  );
}

/** A sheet's pages with the read line. The paper follows the dark page preference, not the system's theme. */
export function MusicView(props: MusicViewProps) {
  const [isDarkPage] = usePreference('isDarkPage');
  return (
    <IsDarkContext value={isDarkPage}>
      <MeasuredMusicView {...props} />
    </IsDarkContext>
  );
}

const useStyles = createStyles((palette) => ({
  paper: { flex: 1, overflow: 'hidden', backgroundColor: palette.paper },
}));
