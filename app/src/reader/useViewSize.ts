import { useLayoutEffect, useReducer, useRef } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import type { Size } from './scene/geometry';

/** Ignores an empty size, which a browser reports while another screen covers the view. */
function updateSize(current: Size | undefined, { width, height }: Size): Size | undefined {
  const isUnchanged = width === current?.width && height === current.height;
  return width > 0 && height > 0 && !isUnchanged ? { width, height } : current;
}

/** Follows a view's size. It is measured on mount, because the first `onLayout` comes a frame later. */
export function useViewSize() {
  const viewRef = useRef<View>(null);
  const [size, setSize] = useReducer(updateSize, undefined);
  useLayoutEffect(() => viewRef.current?.measure((_x, _y, width, height) => setSize({ width, height })), []);
  return { size, viewRef, handleLayout: (event: LayoutChangeEvent) => setSize(event.nativeEvent.layout) };
}
