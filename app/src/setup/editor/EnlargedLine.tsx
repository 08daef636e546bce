import { clamp, getItem, groupLinesByColumn } from '@tactus/core';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useViewSize } from '../../reader/useViewSize';
import { createStyles, RADIUS, SIZE } from '../../theme';
import { getEditableBars, moveBarline, removeBarline } from '../draft/barEdits';
import type { DraftLine } from '../draft/draft';
import { BarlineHandle } from './BarlineHandle';
import { EnlargedStaff } from './EnlargedStaff';
import type { LayoutEditor } from './useLayoutEditor';

// The page's width before zooming, in points. It grows with the bar count, to keep the handles apart.
const PAGE_WIDTH_PER_BAR = 90;
const MIN_PAGE_WIDTH = 540;
const MAX_PAGE_WIDTH = 1200;

interface EnlargedLineProps {
  editor: LayoutEditor;
  line: DraftLine;
  zoomScale: number;
  selectedBarIndex: number;
  onSelectBar: (barIndex: number) => void;
}

/** The selected line at a size that fingers can edit, with a button under each bar. It scrolls sideways. */
export function EnlargedLine({ editor, line, zoomScale, selectedBarIndex, onSelectBar }: EnlargedLineProps) {
  const styles = useStyles();
  const { barlines, measuresPerBar } = getEditableBars(line);
  const scrollRef = useRef<ScrollView>(null);
  const { size: viewport, handleLayout } = useViewSize();
  const [baseWidth] = useState(
    clamp(measuresPerBar.length * PAGE_WIDTH_PER_BAR, MIN_PAGE_WIDTH, MAX_PAGE_WIDTH),
  );
  const columnCount = groupLinesByColumn(getItem(editor.draft.pages, editor.pageIndex).lines).length;
  const pageWidth = columnCount * Math.max(viewport?.width ?? 0, baseWidth * zoomScale);
  const getLeft = (barlineIndex: number) => getItem(barlines, barlineIndex) * pageWidth;

  function scrollToSelectedBar(): void {
    scrollRef.current?.scrollTo({ x: getLeft(selectedBarIndex) - SIZE.target, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={handleLayout}
      onContentSizeChange={scrollToSelectedBar}
      horizontal
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      style={styles.frame}
    >
      <View style={{ width: pageWidth }}>
        <EnlargedStaff editor={editor} line={line} pageWidth={pageWidth} />
        <View role="radiogroup" aria-label="Bars" style={styles.bars}>
          {measuresPerBar.map((measureCount, barIndex) => (
            <Touchable
              key={barIndex}
              role="radio"
              aria-checked={barIndex === selectedBarIndex}
              aria-label={`Bar ${barIndex + 1}${measureCount > 1 ? `, rest of ${measureCount}` : ''}`}
              onPress={() => onSelectBar(barIndex)}
              style={[
                styles.bar,
                barIndex === selectedBarIndex && styles.selectedBar,
                { left: getLeft(barIndex), width: getLeft(barIndex + 1) - getLeft(barIndex) },
              ]}
            >
              <AppText variant="badge" color="info" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {measureCount > 1 ? `Rest ${measureCount}` : barIndex + 1}
              </AppText>
            </Touchable>
          ))}
        </View>
        {barlines.map((_, barlineIndex) => (
          <BarlineHandle
            key={barlineIndex}
            left={getLeft(barlineIndex)}
            onMove={(deltaX) =>
              editor.editSelectedLine((current) => moveBarline(current, barlineIndex, deltaX / pageWidth))
            }
            onRemove={() => editor.editSelectedLine((current) => removeBarline(current, barlineIndex))}
            onPressHandle={() => onSelectBar(Math.max(0, barlineIndex - 1))}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStyles((palette) => ({
  frame: {
    flexGrow: 0,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  bars: { height: SIZE.target, borderTopWidth: 1, borderTopColor: palette.border },
  bar: { position: 'absolute', top: 0, bottom: 0, alignItems: 'center', justifyContent: 'center' },
  selectedBar: { borderBottomWidth: 3, borderBottomColor: palette.link, backgroundColor: palette.infoTint },
}));
