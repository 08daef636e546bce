import { clamp } from '@tactus/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createStyles, useHasTwoPanes } from '../../theme';
import { DetectionNotice } from './DetectionNotice';
import { LinePanel } from './LinePanel';
import { PageCanvas } from './PageCanvas';
import { PageThumbnails } from './PageThumbnails';
import { SettingsPanel } from './SettingsPanel';
import type { LayoutEditor } from './useLayoutEditor';
import { useMeasuredSize } from './useMeasuredSize';

const PADDING = 16;
/** In one pane, the page takes at most this share of the window's height. */
const PAGE_HEIGHT_RATIO = 0.52;
/** Height of the line panel's toolbar, enlarged line and count fields, in points. */
const LINE_PANEL_HEIGHT = 330;

function SinglePane({ editor }: { editor: LayoutEditor }) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [viewport, handleViewportLayout] = useMeasuredSize();
  const [pageArea, handlePageLayout] = useMeasuredSize();
  const { pageIndex, selectedEntry } = editor;
  const lineId = selectedEntry?.lineId;

  const revealLinePanel = useEffectEvent(() => {
    scrollRef.current?.scrollTo({
      y: clamp(pageArea.height + LINE_PANEL_HEIGHT - viewport.height, 0, pageArea.height),
    });
  });
  useEffect(() => {
    if (lineId !== undefined) revealLinePanel();
  }, [pageIndex, lineId, pageArea.height]);

  return (
    <>
      <View style={styles.pinnedNotice}>
        <DetectionNotice editor={editor} />
      </View>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={handleViewportLayout}
        contentContainerStyle={[styles.controls, styles.underNotice]}
      >
        <View onLayout={handlePageLayout}>
          <PageThumbnails editor={editor} isHorizontal />
          <PageCanvas editor={editor} maxHeight={window.height * PAGE_HEIGHT_RATIO} />
        </View>
        <LinePanel editor={editor} />
        <SettingsPanel editor={editor} />
      </ScrollView>
    </>
  );
}

function TwoPanes({ editor }: { editor: LayoutEditor }) {
  const styles = useStyles();
  const [pageArea, handlePageLayout] = useMeasuredSize();
  return (
    <View style={styles.panes}>
      <View style={styles.pagePane}>
        <PageThumbnails editor={editor} isHorizontal={false} />
        <View onLayout={handlePageLayout} style={styles.pageArea}>
          <PageCanvas editor={editor} maxHeight={pageArea.height} />
        </View>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.controlPane}
        contentContainerStyle={styles.controls}
      >
        <DetectionNotice editor={editor} />
        <LinePanel editor={editor} />
        <SettingsPanel editor={editor} />
      </ScrollView>
    </View>
  );
}

export function EditorPanes({ editor }: { editor: LayoutEditor }) {
  return useHasTwoPanes() ? <TwoPanes editor={editor} /> : <SinglePane editor={editor} />;
}

const useStyles = createStyles((palette) => ({
  pinnedNotice: { paddingHorizontal: PADDING, paddingVertical: 10 },
  controls: { gap: 12, padding: PADDING },
  underNotice: { paddingTop: 0 },
  panes: { flex: 1, flexDirection: 'row' },
  pagePane: { flex: 4, flexDirection: 'row', padding: PADDING },
  pageArea: { flex: 1 },
  controlPane: { flex: 3, borderLeftWidth: 1, borderLeftColor: palette.border },
}));
