import { useLayoutEffect, useReducer, useRef } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

import type { Size } from './scene/geometry';

/** Ignores an empty size, which a browser reports while another screen covers the view. */
function updateSize(current: Size | undefined, measured: Size): Size | undefined {
  const [width, height] = [Math.round(measured.width), Math.round(measured.height)];
  const isUnchanged = width === current?.width && height === current.height;
  return width > 0 && height > 0 && !isUnchanged ? { width, height } : current;
}

/** Follows a view's size. It is measured on mount, because the first `onLayout` comes a frame later. */
export function useViewSize() {
  const viewRef = useRef<View>(null);
  const [size, setSize] = useReducer(updateSize, undefined);
  useLayoutEffect(() => {
    const view = viewRef.current;
    if (view) setSize({ width: view.clientWidth, height: view.clientHeight });
  }, []);
  return { size, viewRef, handleLayout: (event: LayoutChangeEvent) => setSize(event.nativeEvent.layout) };
}
