import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getLayerStyle } from '../platform/layers';
import { createStyles } from '../theme';
import { useFollowingCamera, type FollowingCameraOptions } from './useFollowingCamera';

const LINE_THICKNESS = 3;

/** The tinted row, the rule that grows under it and the tick at its head. They move without React renders. */
export function ReadLine(props: FollowingCameraOptions) {
  const styles = useStyles();
  const { row, rowOffset } = props.head;
  const visibleSpreadIndex = props.camera.spreadIndex;
  useFollowingCamera(props);

  const rowStyle = useAnimatedStyle(() => {
    const { frame, angle, spreadIndex } = row.get();
    return {
      opacity: spreadIndex === visibleSpreadIndex.get() ? 1 : 0,
      width: frame.width,
      height: frame.height,
      transform: [{ translateX: frame.x }, { translateY: frame.y }, { rotate: `${angle}rad` }],
    };
  });
  const headStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: rowOffset.get() + LINE_THICKNESS / 2 }],
  }));

  return (
    <Animated.View testID="current-line" style={[styles.row, rowStyle]}>
      <Animated.View style={[styles.rule, headStyle]}>
        <Animated.View testID="read-line" style={styles.tick} />
      </Animated.View>
    </Animated.View>
  );
}

const useStyles = createStyles((palette) => ({
  row: { position: 'absolute', overflow: 'hidden', backgroundColor: palette.lineTint },
  // Starts outside the row on the left and slides in, so that one transform moves both the rule and the tick.
  rule: {
    ...getLayerStyle('transform'),
    left: '-100%',
    width: '100%',
    height: '100%',
    alignItems: 'flex-end',
    borderBottomWidth: LINE_THICKNESS,
    borderColor: palette.readLine,
  },
  tick: { flex: 1, width: LINE_THICKNESS, opacity: 0.85, backgroundColor: palette.readLine },
}));
