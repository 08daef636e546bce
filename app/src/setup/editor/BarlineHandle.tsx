import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '../../components/Icon';
import { createStyles, RADIUS, SIZE } from '../../theme';
import { useDrag } from './useDrag';

/** Narrower than a full target, which would leave no room to add a barline inside a short bar. */
const BARLINE_TOUCH_WIDTH = 28;

interface BarlineHandleProps {
  /** Points from the left of the enlarged line. */
  left: number;
  onMove: (deltaX: number) => void;
  onRemove: () => void;
  onPressHandle: () => void;
}

/** A barline with a handle under it. Both can be dragged, and a tap on the barline removes it. */
export function BarlineHandle({ left, onMove, onRemove, onPressHandle }: BarlineHandleProps) {
  const styles = useStyles();
  const { offsetX, createGesture } = useDrag(onMove);
  const animatedOffset = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const createDragOrTap = (onTap: () => void) =>
    Gesture.Exclusive(createGesture(), Gesture.Tap().runOnJS(true).onStart(onTap));
  return (
    <Animated.View aria-hidden style={[styles.container, { left }, animatedOffset]}>
      <GestureDetector gesture={createDragOrTap(onRemove)}>
        <View testID="barline" collapsable={false} style={styles.barlineArea}>
          <View style={styles.barline} />
        </View>
      </GestureDetector>
      <GestureDetector gesture={createDragOrTap(onPressHandle)}>
        <View collapsable={false} style={styles.handleArea}>
          <View style={styles.handle}>
            <Icon glyph={ChevronsLeftRight} color="onFill" size={16} />
          </View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createStyles((palette) => ({
  container: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: SIZE.target,
    marginLeft: -SIZE.target / 2,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  barlineArea: { flex: 1, width: BARLINE_TOUCH_WIDTH, alignItems: 'center', cursor: 'pointer' },
  barline: { flex: 1, width: 3, marginBottom: -SIZE.target / 2, opacity: 0.7, backgroundColor: palette.link },
  handleArea: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  handle: { padding: 4, borderRadius: RADIUS.pill, backgroundColor: palette.action },
}));
