import { useMemo } from 'react';
import { useDerivedValue, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { clampCamera, clampZoom, unprojectPoint, type Camera, type SceneBounds } from './scene/camera';
import type { Point, Scene } from './scene/geometry';
import type { InitialView } from './scene/initialView';
import { useSharedValueState } from './useSharedValueState';

const SCROLL_DURATION_MS = 350;

/** React learns of the zoom in steps of this size, so that a pinch does not render on every frame. */
const ZOOM_STEP = 0.1;

/** The camera and the visible spread, on the UI thread. */
export interface CameraValues {
  bounds: SceneBounds;
  x: SharedValue<number>;
  y: SharedValue<number>;
  zoom: SharedValue<number>;
  spreadIndex: SharedValue<number>;
  /** Differs from `spreadIndex` while a turn by hand waits for its pages to load. */
  targetSpreadIndex: SharedValue<number>;
}

export function readCamera({ x, y, zoom }: CameraValues): Camera {
  'worklet';
  return { x: x.get(), y: y.get(), zoom: zoom.get() };
}

export function moveCamera(values: CameraValues, camera: Camera): void {
  'worklet';
  const { x, y, zoom } = clampCamera(values.bounds, camera);
  values.x.set(x);
  values.y.set(y);
  values.zoom.set(zoom);
}

/** Zooms so that `contentPoint` is drawn at `viewportPoint`. */
export function zoomCamera(
  values: CameraValues,
  requestedZoom: number,
  contentPoint: Point,
  viewportPoint: Point,
): void {
  'worklet';
  const zoom = clampZoom(requestedZoom);
  moveCamera(values, {
    zoom,
    x: viewportPoint.x - contentPoint.x * zoom,
    y: viewportPoint.y - contentPoint.y * zoom,
  });
}

/** Multiplies the zoom by `factor`, keeping the content at `viewportPoint` in position. */
export function zoomCameraBy(values: CameraValues, factor: number, viewportPoint: Point): void {
  const current = readCamera(values);
  zoomCamera(values, current.zoom * factor, unprojectPoint(current, viewportPoint), viewportPoint);
}

/** Scrolls smoothly, or at once to a target that is more than a screen away. */
export function scrollCamera(values: CameraValues, requestedY: number): void {
  'worklet';
  const { y } = clampCamera(values.bounds, { x: 0, y: requestedY, zoom: values.zoom.get() });
  const isNear = Math.abs(y - values.y.get()) <= values.bounds.viewport.height;
  values.y.set(isNear ? withTiming(y, { duration: SCROLL_DURATION_MS }) : y);
}

export function useCamera({ viewport, contentHeight }: Scene, initialView: InitialView): CameraValues {
  const x = useSharedValue(0);
  const y = useSharedValue(initialView.y);
  const zoom = useSharedValue(1);
  const spreadIndex = useSharedValue(initialView.spreadIndex);
  const targetSpreadIndex = useSharedValue(initialView.spreadIndex);
  return useMemo(
    () => ({ bounds: { viewport, contentHeight }, x, y, zoom, spreadIndex, targetSpreadIndex }),
    [viewport, contentHeight, x, y, zoom, spreadIndex, targetSpreadIndex],
  );
}

/** Returns the zoom for rendering, rounded up to a `ZOOM_STEP`. */
export function useRoundedZoom({ zoom }: CameraValues): number {
  const roundedZoom = useDerivedValue(() => 1 + Math.ceil((zoom.get() - 1) / ZOOM_STEP) * ZOOM_STEP);
  return useSharedValueState(roundedZoom, 1);
}
