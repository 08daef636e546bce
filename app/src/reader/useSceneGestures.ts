import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampCamera, unprojectPoint } from './scene/camera';
import { convertTapToPage, convertToPage, findNearestTile, type Point, type Scene } from './scene/geometry';
import { moveCamera, readCamera, zoomCamera, type CameraValues } from './useCamera';
import { usePageTurns } from './usePageTurns';

const EDGE_WIDTH_PX = 48;
const SWIPE_DISTANCE_PX = 50;
const TAP_MAX_DISTANCE_PX = 12;

/** Points are fractions of the upright page. */
export interface SceneHandlers {
  onTap?: (pageIndex: number, point: Point) => void;
  /** When set, one finger draws instead of scrolling, and a tap is a stroke of one point. */
  onStroke?: (pageIndex: number, points: Point[]) => void;
}

function usePinchGesture(camera: CameraValues, canZoom: boolean) {
  const anchor = useSharedValue({ zoom: 1, contentPoint: { x: 0, y: 0 } });
  return Gesture.Pinch()
    .onStart(({ focalX, focalY }) => {
      anchor.set({
        zoom: camera.zoom.get(),
        contentPoint: unprojectPoint(readCamera(camera), { x: focalX, y: focalY }),
      });
    })
    .onUpdate(({ focalX, focalY, scale, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers === 1) return;
      zoomCamera(camera, canZoom ? anchor.get().zoom * scale : 1, anchor.get().contentPoint, {
        x: focalX,
        y: focalY,
      });
    });
}

/** Returns the drawing gesture and its stroke so far, in content pixels. */
function useStrokeGesture(scene: Scene, camera: CameraValues, onStroke: SceneHandlers['onStroke']) {
  const strokePoints = useSharedValue<Point[]>([]);
  const strokeSpreadIndex = useSharedValue(0);

  function finishStroke(spreadIndex: number, points: Point[]): void {
    const middlePoint = points[Math.floor(points.length / 2)];
    if (!middlePoint) return;
    const tile = findNearestTile(scene, spreadIndex, middlePoint);
    onStroke?.(
      tile.pageIndex,
      points.map((point) => convertToPage(tile, point)),
    );
  }

  const strokeGesture = Gesture.Pan()
    .withTestId('stroke')
    .enabled(onStroke !== undefined)
    .maxPointers(1)
    .minDistance(2)
    .onBegin((point) => {
      strokeSpreadIndex.set(camera.spreadIndex.get());
      strokePoints.set([unprojectPoint(readCamera(camera), point)]);
    })
    .onUpdate((point) => {
      strokePoints.set([...strokePoints.get(), unprojectPoint(readCamera(camera), point)]);
    })
    .onEnd((_event, isComplete) => {
      if (isComplete) scheduleOnRN(finishStroke, strokeSpreadIndex.get(), strokePoints.get());
    })
    .onFinalize(() => {
      strokePoints.set([]);
    });
  return { strokeGesture, strokePoints };
}

/** @param isDriven true while the read line turns the pages; swipes and edge taps then do not. */
export function useSceneGestures(
  scene: Scene,
  camera: CameraValues,
  isDriven: boolean,
  { onTap, onStroke }: SceneHandlers,
) {
  const turnPage = usePageTurns(scene, camera, isDriven);
  const pinchGesture = usePinchGesture(camera, scene.mode === 'page');
  const { strokeGesture, strokePoints } = useStrokeGesture(scene, camera, onStroke);

  function handleTap(viewportPoint: Point): void {
    const contentPoint = unprojectPoint(readCamera(camera), viewportPoint);
    const tile = findNearestTile(scene, camera.spreadIndex.get(), contentPoint);
    if (onStroke) return onStroke(tile.pageIndex, [convertToPage(tile, contentPoint)]);
    if (viewportPoint.x < EDGE_WIDTH_PX && turnPage(-1)) return;
    if (viewportPoint.x > scene.viewport.width - EDGE_WIDTH_PX && turnPage(1)) return;
    onTap?.(tile.pageIndex, convertTapToPage(scene, tile, contentPoint));
  }

  const tapGesture = Gesture.Tap()
    .withTestId('tap')
    .maxDistance(TAP_MAX_DISTANCE_PX)
    .onEnd(({ x, y }, isComplete) => {
      if (isComplete) scheduleOnRN(handleTap, { x, y });
    });

  const panGesture = Gesture.Pan()
    .enabled(!onStroke && !isDriven)
    .maxPointers(1)
    .enableTrackpadTwoFingerGesture(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, zoom } = readCamera(camera);
      moveCamera(camera, { zoom, x: x + changeX, y: y + changeY });
    })
    .onEnd(({ translationX, translationY, velocityY }, isComplete) => {
      if (!isComplete) return;
      const zoom = camera.zoom.get();
      if (zoom === 1 && Math.abs(translationX) > Math.max(SWIPE_DISTANCE_PX, Math.abs(translationY))) {
        scheduleOnRN(turnPage, translationX < 0 ? 1 : -1);
      } else {
        camera.y.set(
          withDecay({
            velocity: velocityY,
            clamp: [clampCamera(camera.bounds, { x: 0, y: -Infinity, zoom }).y, 0],
          }),
        );
      }
    });

  return {
    gesture: Gesture.Simultaneous(pinchGesture, Gesture.Race(strokeGesture, panGesture, tapGesture)),
    strokePoints,
  };
}
