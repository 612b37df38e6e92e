import type {MediaItem} from '@halqa/contract';
import {useEffect} from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {clamp, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {useIsRtl} from '../../context/services';
import {clampZoom, NO_ZOOM, zoomAtPoint, type Point} from './zoom';

type Options = {
  item: MediaItem;
  index: number;
  itemCount: number;
  /** Drags that start this near the bottom belong to the video's seek bar. */
  controlsHeight: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
};

const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;
const CLOSE_DISTANCE = 120;
const AXIS_LOCK_DISTANCE = 6;
const PAGE_GAP = 16;
// Adds the distance that a flick would still travel in this many seconds.
const FLICK_SECONDS = 0.1;
const TIMING = {duration: 200};

/** One drag pans a zoomed photo; otherwise it pages sideways or closes vertically. */
export function useViewerGestures({
  item,
  index,
  itemCount,
  controlsHeight,
  onIndexChange,
  onClose,
}: Options) {
  const {width, height} = useSafeAreaFrame();
  const viewport = {width, height};
  const photoSize = {width: item.width, height: item.height};
  // Transforms are never mirrored, so the next page's offset carries the direction.
  const pageStep = (width + PAGE_GAP) * (useIsRtl() ? -1 : 1);
  /** The current index, fractional between two pages. */
  const position = useSharedValue(index);
  const dragY = useSharedValue(0);
  const dragAxis = useSharedValue<'x' | 'y' | null>(null);
  const zoom = useSharedValue(NO_ZOOM);

  useEffect(() => position.set(withTiming(index, TIMING)), [index, position]);
  useEffect(() => zoom.set(NO_ZOOM), [item.id, zoom]);

  function getZoomAt(scale: number, focalPoint: Point) {
    'worklet';
    return clampZoom(
      zoomAtPoint(zoom.get(), scale, focalPoint, viewport),
      photoSize,
      viewport,
    );
  }

  function finishSwipe(distance: number) {
    'worklet';
    const step =
      Math.abs(distance) > SWIPE_DISTANCE ? Math.sign(distance * pageStep) : 0;
    const newIndex = clamp(index - step, 0, itemCount - 1);
    position.set(withTiming(newIndex, TIMING));
    scheduleOnRN(onIndexChange, newIndex);
  }

  function finishVerticalDrag(distance: number) {
    'worklet';
    if (Math.abs(distance) > CLOSE_DISTANCE) {
      scheduleOnRN(onClose);
    } else {
      dragY.set(withTiming(0, TIMING));
    }
  }

  const drag = usePanGesture({
    maxPointers: 1,
    hitSlop: {bottom: -controlsHeight},
    onUpdate: ({translationX, translationY, changeX, changeY}) => {
      const {scale, x, y} = zoom.get();
      if (scale > 1) {
        const movedZoom = {scale, x: x + changeX, y: y + changeY};
        zoom.set(clampZoom(movedZoom, photoSize, viewport));
      } else if (dragAxis.get() === 'x') {
        position.set(index - translationX / pageStep);
      } else if (dragAxis.get() === 'y') {
        dragY.set(translationY);
      } else if (Math.hypot(translationX, translationY) > AXIS_LOCK_DISTANCE) {
        dragAxis.set(
          Math.abs(translationX) > Math.abs(translationY) ? 'x' : 'y',
        );
      }
    },
    onDeactivate: event => {
      const distanceX = event.translationX + event.velocityX * FLICK_SECONDS;
      const distanceY = event.translationY + event.velocityY * FLICK_SECONDS;
      if (dragAxis.get() === 'x') {
        finishSwipe(event.canceled ? 0 : distanceX);
      } else if (dragAxis.get() === 'y') {
        finishVerticalDrag(event.canceled ? 0 : distanceY);
      }
      dragAxis.set(null);
    },
  });
  const pinch = usePinchGesture({
    enabled: item.type === 'photo',
    onUpdate: ({scaleChange, focalX, focalY}) =>
      zoom.set(
        getZoomAt(zoom.get().scale * scaleChange, {x: focalX, y: focalY}),
      ),
  });
  const doubleTap = useTapGesture({
    enabled: item.type === 'photo',
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: ({x, y}) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(getZoomAt(scale, {x, y}), TIMING));
    },
  });

  return {
    gesture: useSimultaneousGestures(drag, pinch, doubleTap),
    motion: {pageStep, position, dragY, zoom},
  };
}
export type ViewerMotion = ReturnType<typeof useViewerGestures>['motion'];
