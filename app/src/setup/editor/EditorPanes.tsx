import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createStyles, SIZE } from '../../theme';
import { DetectionNotice } from './DetectionNotice';
import { LinePanel } from './LinePanel';
import { PageCanvas } from './PageCanvas';
import { PageThumbnails } from './PageThumbnails';
import { SettingsPanel } from './SettingsPanel';
import type { LayoutEditor } from './useLayoutEditor';

const PADDING = 16;
const WIDE_THUMBNAIL_WIDTH = 64;

/** The page stays in view while the controls scroll, under it or beside it. */
export function EditorPanes({ editor }: { editor: LayoutEditor }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isSideBySide = width > height;
  const controlsRef = useRef<ScrollView>(null);
  const { pageIndex } = editor;
  const lineId = editor.selectedEntry?.lineId;

  useEffect(() => {
    if (lineId !== undefined) controlsRef.current?.scrollTo({ y: 0, animated: false });
  }, [pageIndex, lineId]);

  const notice = (
    <View style={styles.notice}>
      <DetectionNotice editor={editor} />
    </View>
  );
  return (
    <View style={[styles.panes, isSideBySide && styles.sideBySide]}>
      {!isSideBySide && notice}
      <View style={[styles.pagePane, isSideBySide ? styles.pagePaneBeside : styles.pagePaneAbove]}>
        <PageCanvas editor={editor} />
        <PageThumbnails editor={editor} width={isSideBySide ? WIDE_THUMBNAIL_WIDTH : SIZE.target} />
      </View>
      <View style={[styles.controlPane, isSideBySide ? styles.controlPaneBeside : styles.controlPaneBelow]}>
        {isSideBySide && notice}
        <ScrollView
          ref={controlsRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.controls}
        >
          <LinePanel editor={editor} />
          <SettingsPanel editor={editor} />
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  panes: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  notice: { paddingHorizontal: PADDING, paddingVertical: 10 },
  // Reversed, so that the page mounts, and is therefore drawn, before its thumbnails.
  pagePane: { flex: 6, flexDirection: 'row-reverse', gap: 10, paddingHorizontal: PADDING, paddingBottom: 10 },
  pagePaneBeside: { flex: 7, paddingTop: 10 },
  pagePaneAbove: { flexBasis: 180, flexShrink: 1 },
  controlPane: { flex: 5, borderColor: palette.border },
  controlPaneBeside: { borderLeftWidth: 1 },
  // The basis keeps a field visible when the keyboard opens. Yoga would add a `minHeight` to the flex share.
  controlPaneBelow: { flexBasis: 150, flexShrink: 0, borderTopWidth: 1 },
  controls: { gap: 12, padding: PADDING, paddingTop: 6 },
}));
