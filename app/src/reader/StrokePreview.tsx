import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { formatPath, getStrokeProps, type StrokeTool } from '../markings/strokes';
import { usePalette } from '../theme';
import type { Point } from './scene/geometry';
import { readCamera, type CameraValues } from './useCamera';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface StrokePreviewProps {
  /** In content pixels. */
  points: SharedValue<Point[]>;
  camera: CameraValues;
  tool: StrokeTool;
  /** The page's width on screen, in pixels. */
  pageWidth: number;
}

/** Draws the stroke under the finger on the UI thread. */
export function StrokePreview({ points, camera, tool, pageWidth }: StrokePreviewProps) {
  const palette = usePalette();
  const animatedProps = useAnimatedProps(() => {
    const { x, y, zoom } = readCamera(camera);
    return { d: formatPath(points.get().map((point) => ({ x: point.x * zoom + x, y: point.y * zoom + y }))) };
  });
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width="100%" height="100%">
        <AnimatedPath animatedProps={animatedProps} {...getStrokeProps(palette, tool, pageWidth)} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
