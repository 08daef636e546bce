import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { Size } from '../../reader/scene/geometry';
import { createStyles, SIZE } from '../../theme';
import { getOrientation, type DraftPage } from '../draft/draft';
import { rotatePage } from '../draft/pageEdits';
import { DoubtMarker } from './DoubtMarker';
import { DraftPageImage } from './DraftPageImage';
import type { LayoutEditor } from './useLayoutEditor';

const ASPECT_RATIOS = { portrait: 3 / 4, landscape: 4 / 3 };

interface ThumbnailProps {
  editor: LayoutEditor;
  page: DraftPage;
  pageIndex: number;
  size: Size;
}

function Thumbnail({ editor, page, pageIndex, size }: ThumbnailProps) {
  const styles = useStyles();
  const pageNumber = pageIndex + 1;
  const isSelected = pageIndex === editor.pageIndex;
  const hasDoubtfulLine = page.lines.some((line) => line.doubtful);
  const selection = { pageIndex, lineId: null };
  const details = [page.rotation !== 0 && `rotated ${page.rotation}°`, hasDoubtfulLine && 'to check'];
  return (
    <View>
      <Touchable
        aria-label={[`Show page ${pageNumber}`, ...details].filter(Boolean).join(', ')}
        onPress={() => editor.setSelection(selection)}
        style={[styles.frame, size, isSelected && styles.selected]}
      >
        <DraftPageImage
          storageKey={editor.storageKey}
          pageIndex={pageIndex}
          rotation={page.rotation}
          size="thumbnail"
        />
        {hasDoubtfulLine && <DoubtMarker />}
      </Touchable>
      <Touchable
        aria-label={`Rotate page ${pageNumber}`}
        onPress={() => editor.editDraft((draft) => rotatePage(draft, pageIndex), selection)}
        style={styles.rotateButton}
      >
        <AppText variant="badge" color={isSelected ? 'link' : 'muted'} maxFontSizeMultiplier={1.3}>
          {pageNumber}
        </AppText>
        <Icon glyph={RotateCw} color="link" size={18} />
      </Touchable>
    </View>
  );
}

export function PageThumbnails({ editor, width }: { editor: LayoutEditor; width: number }) {
  const styles = useStyles();
  const listRef = useRef<FlatList<DraftPage>>(null);
  const { draft, pageIndex } = editor;
  const size = { width, height: Math.max(SIZE.target, width / ASPECT_RATIOS[getOrientation(draft)]) };
  const itemLength = size.height + SIZE.target;

  useEffect(() => {
    listRef.current?.scrollToIndex({ index: Math.max(0, pageIndex - 1) });
  }, [pageIndex]);

  return (
    <FlatList
      ref={listRef}
      showsVerticalScrollIndicator={false}
      data={draft.pages}
      renderItem={({ item, index }) => (
        <Thumbnail editor={editor} page={item} pageIndex={index} size={size} />
      )}
      getItemLayout={(_, index) => ({ index, length: itemLength, offset: itemLength * index })}
      initialNumToRender={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    />
  );
}

const useStyles = createStyles((palette) => ({
  list: { flexGrow: 0, flexShrink: 0 },
  frame: {
    alignItems: 'flex-end',
    borderRadius: 6,
    borderWidth: 1,
    borderColor: palette.inactive,
    overflow: 'hidden',
    backgroundColor: palette.paper,
  },
  selected: { borderWidth: 3, borderColor: palette.link },
  rotateButton: {
    height: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingBottom: 14,
  },
}));
