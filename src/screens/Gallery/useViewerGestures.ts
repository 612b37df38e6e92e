import {useEffect} from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useIsRtl} from '../../context/services';

type Options = {
  size: {width: number; height: number};
  index: number;
  itemCount: number;
  isZoomable: boolean;
  /** Drags that start this near the bottom belong to the video's seek bar. */
  controlsHeight: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
};

const MAX_ZOOM = 4;
const DOUBLE_TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;
const CLOSE_DISTANCE = 120;
// Adds the distance that a flick would still travel in this many seconds.
const FLICK_SECONDS = 0.1;
const TIMING = {duration: 200};

/** One drag pans a zoomed photo; otherwise it pages sideways or closes vertically. */
export function useViewerGestures({
  size: {width, height},
  index,
  itemCount,
  isZoomable,
  controlsHeight,
  onIndexChange,
  onClose,
}: Options) {
  // Transforms are never mirrored, so the next page's offset carries the direction.
  const pageStep = useIsRtl() ? -width : width;
  const position = useSharedValue(index);
  const dragY = useSharedValue(0);
  const zoom = useSharedValue(1);
  const pan = useSharedValue({x: 0, y: 0});

  useEffect(() => {
    position.set(withTiming(index, TIMING));
    zoom.set(1);
    pan.set({x: 0, y: 0});
  }, [index, position, zoom, pan]);

  function clampPan(x: number, y: number) {
    'worklet';
    const overflow = (zoom.get() - 1) / 2;
    return {
      x: clamp(x, -overflow * width, overflow * width),
      y: clamp(y, -overflow * height, overflow * height),
    };
  }

  const drag = usePanGesture({
    maxPointers: 1,
    hitSlop: {bottom: -controlsHeight},
    onUpdate: ({translationX, translationY, changeX, changeY}) => {
      if (zoom.get() > 1) {
        pan.set(clampPan(pan.get().x + changeX, pan.get().y + changeY));
        return;
      }
      const isSideways = Math.abs(translationX) > Math.abs(translationY);
      position.set(isSideways ? index - translationX / pageStep : index);
      dragY.set(isSideways ? 0 : translationY);
    },
    onDeactivate: ({translationX, velocityX, canceled}) => {
      if (Math.abs(dragY.get()) > CLOSE_DISTANCE && !canceled) {
        scheduleOnRN(onClose);
        return;
      }
      const distance = translationX + velocityX * FLICK_SECONDS;
      const isSwipe =
        !canceled &&
        zoom.get() === 1 &&
        dragY.get() === 0 &&
        Math.abs(distance) > SWIPE_DISTANCE;
      const newIndex = isSwipe
        ? clamp(index - Math.sign(distance * pageStep), 0, itemCount - 1)
        : index;
      dragY.set(withTiming(0, TIMING));
      position.set(withTiming(newIndex, TIMING));
      scheduleOnRN(onIndexChange, newIndex);
    },
  });
  const pinch = usePinchGesture({
    enabled: isZoomable,
    onUpdate: ({scaleChange}) =>
      zoom.set(clamp(zoom.get() * scaleChange, 1, MAX_ZOOM)),
  });
  const doubleTap = useTapGesture({
    enabled: isZoomable,
    numberOfTaps: 2,
    maxDistance: 20,
    onActivate: () =>
      zoom.set(withTiming(zoom.get() > 1 ? 1 : DOUBLE_TAP_ZOOM, TIMING)),
  });

  return {
    pageStep,
    gesture: useSimultaneousGestures(drag, pinch, doubleTap),
    trackStyle: useAnimatedStyle(() => ({
      transform: [
        {translateX: -position.get() * pageStep},
        {translateY: dragY.get()},
      ],
    })),
    zoomStyle: useAnimatedStyle(() => {
      const {x, y} = clampPan(pan.get().x, pan.get().y);
      return {
        transform: [{translateX: x}, {translateY: y}, {scale: zoom.get()}],
      };
    }),
  };
}
