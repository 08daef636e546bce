import { getItem, type StaffLine } from '@tactus/core';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getAspectRatio } from '../../offline/savedSheets';
import { createStyles } from '../../theme';
import { addBarline } from '../draft/barEdits';
import { getCenterY, getSkewAngle } from '../draft/lineGeometry';
import { DraftPageImage } from './DraftPageImage';
import type { LayoutEditor } from './useLayoutEditor';

/** Space shown above and below the staff, for rest counts and ledger lines, as a page-width fraction. */
const STAFF_MARGIN = 0.035;
/** A taller system shows its upper staves, as a page-width fraction. */
const MAX_CROP_HEIGHT = 0.2;
const MAX_TAP_DISTANCE = 8;

interface EnlargedStaffProps {
  editor: LayoutEditor;
  line: StaffLine;
  pageWidth: number;
}

/** The page cropped to one line and rotated so that the line is level. A tap adds a barline. */
export function EnlargedStaff({ editor, line, pageWidth }: EnlargedStaffProps) {
  const styles = useStyles();
  const { draft, storageKey, pageIndex, editSelectedLine } = editor;
  const { rotation } = getItem(draft.pages, pageIndex);
  const aspectRatio = getAspectRatio(getItem(draft.pageSizes, pageIndex), rotation);
  const pageHeight = pageWidth / aspectRatio;
  const margin = STAFF_MARGIN * pageWidth;
  const staffHeight = (line.bottomFraction - line.topFraction) * pageHeight;
  const cropHeight = Math.min(staffHeight + 2 * margin, MAX_CROP_HEIGHT * pageWidth);
  const centerX = (line.leftFraction + line.rightFraction) / 2;

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x }) => editSelectedLine((current) => addBarline(current, x / pageWidth)));

  return (
    <GestureDetector gesture={tap} touchAction="manipulation">
      <View testID="enlarged-staff" collapsable={false} style={[styles.crop, { height: cropHeight }]}>
        <View
          style={{
            position: 'absolute',
            top: margin - line.topFraction * pageHeight,
            width: pageWidth,
            height: pageHeight,
            transformOrigin: [centerX * pageWidth, getCenterY(line) * pageHeight, 0],
            transform: [{ rotate: `${-getSkewAngle(line, aspectRatio)}rad` }],
          }}
        >
          <DraftPageImage storageKey={storageKey} pageIndex={pageIndex} rotation={rotation} size="full" />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((palette) => ({
  crop: { overflow: 'hidden', backgroundColor: palette.paper },
}));
