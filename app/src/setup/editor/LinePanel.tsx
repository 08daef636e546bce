import { getItem } from '@tactus/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { LineFields } from './LineFields';
import { LineToolbar, ZOOM_SCALES } from './LineToolbar';
import type { LayoutEditor } from './useLayoutEditor';

const INITIAL_ZOOM_LEVEL = 1;

export function LinePanel({ editor }: { editor: LayoutEditor }) {
  const [zoomLevel, setZoomLevel] = useState(INITIAL_ZOOM_LEVEL);
  const entry = editor.selectedEntry;
  if (editor.pageEntries.length === 0) return null;
  if (!entry) {
    return (
      <AppText variant="caption" color="muted" isCentered>
        Tap a line to move it or correct its bars.
      </AppText>
    );
  }
  return (
    <View style={styles.panel}>
      <LineToolbar editor={editor} entry={entry} zoomLevel={zoomLevel} onZoom={setZoomLevel} />
      <LineFields
        key={`${entry.pageIndex}/${entry.lineId}`}
        editor={editor}
        entry={entry}
        zoomScale={getItem(ZOOM_SCALES, zoomLevel)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8 },
});
