import { useRef } from 'react';
import type { View } from 'react-native';

import { useWheel } from '../platform/wheel';
import type { Scene } from './scene/geometry';
import { moveCamera, readCamera, zoomCameraBy, type CameraValues } from './useCamera';

const WHEEL_DELTA_PER_ZOOM_DOUBLING = 100;

/** Scrolls and zooms with a mouse wheel or a trackpad. Returns the ref of the view that receives the input. */
export function useSceneWheel(scene: Scene, camera: CameraValues, isDriven: boolean) {
  const viewRef = useRef<View>(null);
  useWheel(viewRef, ({ deltaX, deltaY, isZoom, ...pointer }) => {
    const { x, y, zoom } = readCamera(camera);
    if (isZoom && scene.mode === 'page') {
      zoomCameraBy(camera, 2 ** (-deltaY / WHEEL_DELTA_PER_ZOOM_DOUBLING), pointer);
    } else if (!isZoom && !isDriven) {
      moveCamera(camera, { zoom, x: x - deltaX, y: y - deltaY });
    }
  });
  return viewRef;
}
