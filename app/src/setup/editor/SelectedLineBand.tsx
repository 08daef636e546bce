import type { StaffLine } from '@tactus/core';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '../../reader/scene/geometry';
import { createStyles, RADIUS, SIZE } from '../../theme';
import {
  getSkewAngle,
  moveBottomEdge,
  moveLeftEdge,
  moveLine,
  moveRightEdge,
  moveTopEdge,
} from '../draft/lineGeometry';
import type { LineEdit } from '../draft/pageEdits';
import { getBandFrame, LineBand } from './LineBand';
import { useDrag } from './useDrag';

/** The view extends this far beyond the band, so that it contains the touch areas of both handles. */
const MARGIN = SIZE.target / 2;
const BODY_TOUCH_PADDING = 8;

interface SelectedLineBandProps {
  line: StaffLine;
  pageSize: Size;
  onEdit: (edit: LineEdit) => void;
}

/** The selected line. Dragging its body moves it vertically, and dragging a corner handle resizes it. */
export function SelectedLineBand({ line, pageSize, onEdit }: SelectedLineBandProps) {
  const styles = useStyles();
  const { width, height } = pageSize;
  const { offsetY: bodyY, createGesture: createBodyGesture } = useDrag((_, deltaY) =>
    onEdit((current) => moveLine(current, deltaY / height)),
  );
  const {
    offsetX: leftX,
    offsetY: topY,
    createGesture: createTopLeftGesture,
  } = useDrag((deltaX, deltaY) =>
    onEdit((current) => moveLeftEdge(moveTopEdge(current, deltaY / height), deltaX / width)),
  );
  const {
    offsetX: rightX,
    offsetY: bottomY,
    createGesture: createBottomRightGesture,
  } = useDrag((deltaX, deltaY) =>
    onEdit((current) => moveRightEdge(moveBottomEdge(current, deltaY / height), deltaX / width)),
  );

  const frame = getBandFrame(line, pageSize);
  const rotate = `${getSkewAngle(line, width / height)}rad`;
  const animatedFrame = useAnimatedStyle(() => ({
    left: frame.left - MARGIN + leftX.get(),
    top: frame.top - MARGIN + bodyY.get() + topY.get(),
    width: 2 * MARGIN + Math.max(0, frame.width - leftX.get() + rightX.get()),
    height: 2 * MARGIN + Math.max(0, frame.height - topY.get() + bottomY.get()),
  }));

  return (
    <Animated.View aria-hidden style={[styles.container, { transform: [{ rotate }] }, animatedFrame]}>
      <GestureDetector gesture={createBodyGesture()}>
        <View testID="selected-line" collapsable={false} style={styles.body}>
          <LineBand line={line} pageWidth={width} isSelected />
        </View>
      </GestureDetector>
      <GestureDetector gesture={createTopLeftGesture()}>
        <View testID="top-left-handle" collapsable={false} style={[styles.handle, styles.topLeft]}>
          <View style={styles.dot} />
        </View>
      </GestureDetector>
      <GestureDetector gesture={createBottomRightGesture()}>
        <View testID="bottom-right-handle" collapsable={false} style={[styles.handle, styles.bottomRight]}>
          <View style={styles.dot} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createStyles((palette) => ({
  container: {
    position: 'absolute',
    paddingHorizontal: MARGIN,
    paddingVertical: MARGIN - BODY_TOUCH_PADDING,
    pointerEvents: 'box-none',
  },
  body: { flex: 1, paddingVertical: BODY_TOUCH_PADDING, cursor: 'pointer' },
  handle: {
    position: 'absolute',
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  topLeft: { top: 0, left: 0 },
  bottomRight: { bottom: 0, right: 0 },
  dot: {
    width: 14,
    height: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: palette.paper,
    backgroundColor: palette.link,
  },
}));
