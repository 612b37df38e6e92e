import {useFocusEffect} from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type PropsWithChildren,
} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {HEADER_HEIGHT, TAB_BAR_HEIGHT} from '../theme/metrics';

const SLIDE_DURATION_MS = 180;
const SCROLL_THRESHOLD = 16;

/** From 0 (header and tab bar shown) to 1 (slid away). Null outside the tabs. */
const HiddenFractionContext = createContext<SharedValue<number> | null>(null);

export function BarsProvider({children}: PropsWithChildren) {
  return (
    <HiddenFractionContext value={useSharedValue(0)}>
      {children}
    </HiddenFractionContext>
  );
}

export function useHiddenFraction(): SharedValue<number> {
  const hiddenFraction = useContext(HiddenFractionContext);
  if (!hiddenFraction) {
    throw new Error('useHiddenFraction requires a BarsProvider ancestor');
  }
  return hiddenFraction;
}

/** The height that the tab bar and the system's home bar cover. */
export function useBottomInset(): number {
  const isInsideTabs = useContext(HiddenFractionContext) !== null;
  return useSafeAreaInsets().bottom + (isInsideTabs ? TAB_BAR_HEIGHT : 0);
}

/** Returns a scroll handler that hides the bars going down and shows them going up. */
export function useSlidingBars() {
  const hiddenFraction = useHiddenFraction();
  const state = useRef({offset: 0, isHidden: false}).current;

  const setHidden = useCallback(
    (isHidden: boolean) => {
      if (isHidden !== state.isHidden) {
        state.isHidden = isHidden;
        hiddenFraction.set(
          withTiming(Number(isHidden), {duration: SLIDE_DURATION_MS}),
        );
      }
    },
    [hiddenFraction, state],
  );
  useFocusEffect(useCallback(() => () => setHidden(false), [setHidden]));

  return ({
    nativeEvent: {contentOffset},
  }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const distance = contentOffset.y - state.offset;
    if (Math.abs(distance) > SCROLL_THRESHOLD) {
      state.offset = contentOffset.y;
      setHidden(distance > 0 && contentOffset.y > 2 * HEADER_HEIGHT);
    }
  };
}
