import { useEffect, useEffectEvent, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

export interface WheelInput {
  /** The pointer's position in the view. */
  x: number;
  y: number;
  deltaX: number;
  deltaY: number;
  /** True for a trackpad pinch, and for a wheel turned with Ctrl held. */
  isZoom: boolean;
}

/** In a browser, passes a view's mouse wheel and trackpad input to `onWheel` instead of to its gestures. */
export function useWheel(viewRef: RefObject<View | null>, onWheel: (input: WheelInput) => void): void {
  const reportInput = useEffectEvent(onWheel);
  useEffect(() => {
    const element: unknown = viewRef.current;
    if (Platform.OS !== 'web' || !(element instanceof HTMLElement)) return undefined;
    const subscription = new AbortController();
    element.addEventListener(
      'wheel',
      (event) => {
        event.preventDefault();
        event.stopPropagation();
        const { clientX, clientY, deltaX, deltaY, ctrlKey } = event;
        const { left, top } = element.getBoundingClientRect();
        reportInput({ x: clientX - left, y: clientY - top, deltaX, deltaY, isZoom: ctrlKey });
      },
      { capture: true, passive: false, signal: subscription.signal },
    );
    return () => subscription.abort();
  }, [viewRef]);
}
