import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Less than the touch slop of a scroll view, so that the drag activates before an enclosing one scrolls. */
const ACTIVATION_DISTANCE = 5;

/** Follows a drag on the UI thread and reports its distance, in points, when it is released. */
export function useDrag(onDrop: (deltaX: number, deltaY: number) => void) {
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function finishDrag(deltaX: number, deltaY: number, isReleased: boolean): void {
    if (isReleased) onDrop(deltaX, deltaY);
    offsetX.set(0);
    offsetY.set(0);
  }

  /** A gesture object can be attached to only one detector. */
  const createGesture = () =>
    Gesture.Pan()
      .minDistance(ACTIVATION_DISTANCE)
      .onUpdate(({ translationX, translationY }) => {
        offsetX.set(translationX);
        offsetY.set(translationY);
      })
      .onEnd(({ translationX, translationY }, isReleased) => {
        scheduleOnRN(finishDrag, translationX, translationY, isReleased);
      });

  return { offsetX, offsetY, createGesture };
}
