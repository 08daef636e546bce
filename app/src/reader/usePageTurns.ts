import { useKeys } from '../transport/useKeys';
import { clampCamera } from './scene/camera';
import type { Scene } from './scene/geometry';
import { readCamera, scrollCamera, zoomCameraBy, type CameraValues } from './useCamera';

/** Share of the viewport that a turn scrolls by, where the content scrolls. */
const SCROLL_RATIO = 0.75;
const KEY_ZOOM_FACTOR = 1.5;

/** Returns whether there was anywhere to go. */
export type TurnPage = (direction: 1 | -1) => boolean;

/** Turns pages by hand, key or pedal. A turn first scrolls through whatever of the spread is off screen. */
export function usePageTurns(scene: Scene, camera: CameraValues, isDriven: boolean): TurnPage {
  const { viewport } = scene;

  const turnPage: TurnPage = (direction) => {
    if (isDriven) return false;
    const current = readCamera(camera);
    const { y } = clampCamera(scene, {
      ...current,
      y: current.y - direction * viewport.height * SCROLL_RATIO,
    });
    const isTurnPending = camera.targetSpreadIndex.get() !== camera.spreadIndex.get();
    if (!isTurnPending && Math.abs(y - current.y) > 1) {
      scrollCamera(camera, y);
      return true;
    }
    const spreadIndex = camera.targetSpreadIndex.get() + direction;
    if (spreadIndex < 0 || spreadIndex >= scene.spreadCount) return false;
    camera.targetSpreadIndex.set(spreadIndex);
    return true;
  };

  function zoomBy(factor: number): void {
    const centre = { x: viewport.width / 2, y: viewport.height / 2 };
    if (scene.mode === 'page') zoomCameraBy(camera, factor, centre);
  }

  const turnForward = () => turnPage(1);
  const turnBack = () => turnPage(-1);
  useKeys({
    ArrowRight: turnForward,
    ArrowDown: turnForward,
    PageDown: turnForward,
    ArrowLeft: turnBack,
    ArrowUp: turnBack,
    PageUp: turnBack,
    '+': () => zoomBy(KEY_ZOOM_FACTOR),
    '-': () => zoomBy(1 / KEY_ZOOM_FACTOR),
  });
  return turnPage;
}
