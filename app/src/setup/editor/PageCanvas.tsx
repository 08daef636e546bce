import { getItem } from '@tactus/core';
import { View } from 'react-native';

import { formatCount } from '../../components/format';
import { PendingState } from '../../components/StateView';
import { Touchable } from '../../components/Touchable';
import { getAspectRatio } from '../../offline/savedSheets';
import type { Size } from '../../reader/scene/geometry';
import { useViewSize } from '../../reader/useViewSize';
import { createStyles, RADIUS } from '../../theme';
import { getSkewAngle } from '../draft/lineGeometry';
import type { LineEntry } from '../draft/lineList';
import { DraftPageImage, useDraftPageImage } from './DraftPageImage';
import { getBandFrame, LineBand } from './LineBand';
import { SelectedLineBand } from './SelectedLineBand';
import type { LayoutEditor } from './useLayoutEditor';

/** A line's touch area extends this page-height fraction above and below its band. */
const TOUCH_PADDING = 0.02;

function LineButton({ editor, entry, pageSize }: { editor: LayoutEditor; entry: LineEntry; pageSize: Size }) {
  const { line, lineNumber } = entry;
  const frame = getBandFrame(line, pageSize);
  const padding = TOUCH_PADDING * pageSize.height;
  return (
    <Touchable
      aria-label={`Line ${lineNumber}, ${formatCount(line.measures, 'measure')}${line.doubtful ? ', to check' : ''}`}
      onPress={() => editor.setSelection(entry)}
      style={{
        ...frame,
        position: 'absolute',
        top: frame.top - padding,
        height: frame.height + 2 * padding,
        paddingVertical: padding,
        transform: [{ rotate: `${getSkewAngle(line, pageSize.width / pageSize.height)}rad` }],
      }}
    >
      {entry !== editor.selectedEntry && <LineBand line={line} pageWidth={pageSize.width} />}
    </Touchable>
  );
}

/** The selected page with its lines drawn over it, as large as the pane allows. */
export function PageCanvas({ editor }: { editor: LayoutEditor }) {
  const styles = useStyles();
  const { size: area, viewRef, handleLayout } = useViewSize();
  const { draft, storageKey, pageIndex, selectedEntry } = editor;
  const { rotation } = getItem(draft.pages, pageIndex);
  const imageRequest = { storageKey, pageIndex, rotation, size: 'full' } as const;
  const image = useDraftPageImage(imageRequest);
  const aspectRatio = getAspectRatio(getItem(draft.pageSizes, pageIndex), rotation);
  const width = area ? Math.min(area.width, area.height * aspectRatio) : 0;
  const pageSize = { width, height: width / aspectRatio };

  return (
    <View ref={viewRef} testID="page-area" onLayout={handleLayout} style={styles.area}>
      {image.isError && <PendingState queries={[image]} />}
      {!image.isError && width > 0 && (
        <View role="group" aria-label={`Lines of page ${pageIndex + 1}`} style={[styles.page, pageSize]}>
          <DraftPageImage {...imageRequest} />
          {editor.pageEntries.map((entry) => (
            <LineButton key={entry.lineId} entry={entry} editor={editor} pageSize={pageSize} />
          ))}
          {selectedEntry && (
            <SelectedLineBand
              line={selectedEntry.line}
              pageSize={pageSize}
              onEdit={editor.editSelectedLine}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  area: { flex: 1, alignItems: 'center' },
  page: {
    borderRadius: RADIUS.field,
    overflow: 'hidden',
    backgroundColor: palette.paper,
    boxShadow: `0 0 0 1px ${palette.border}`,
  },
}));
