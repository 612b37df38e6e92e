import {useEffect, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {useAppTheme} from '../../context/appTheme';
import {useAcceptsTouches} from '../../hooks/useAcceptsTouches';
import {useBackHandler} from '../../hooks/useBackHandler';
import {radius} from '../../theme/metrics';
import {AppText, Column} from '../basics';

type Props = PropsWithChildren<{title: string; onDismiss: () => void}>;

const SLIDE_DISTANCE = 160;
const DISMISS_DISTANCE = 60;
const TIMING = {duration: 180};

export function Sheet({title, onDismiss, children}: Props) {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const acceptsTouches = useAcceptsTouches();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));
  const dragGesture = usePanGesture({
    onUpdate: event => offset.set(Math.max(0, event.translationY)),
    onDeactivate: event => {
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        offset.set(withTiming(0, TIMING));
      }
    },
  });
  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);
  useBackHandler(onDismiss);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        !acceptsTouches && styles.touchBlocker,
        {backgroundColor: colors.scrim},
      ]}>
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[
          styles.sheet,
          {backgroundColor: colors.surface, paddingBottom: insets.bottom + 12},
          slideStyle,
        ]}>
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={[styles.handle, {backgroundColor: colors.line}]} />
            <AppText role="heading" variant="heading" numberOfLines={3}>
              {title}
            </AppText>
          </View>
        </GestureDetector>
        <ScrollView bounces={false}>{children}</ScrollView>
      </Animated.View>
    </View>
  );
}

/** Keeps screen readers out of what a sheet covers. */
export function HiddenBehindOverlay({
  isHidden,
  children,
}: PropsWithChildren<{isHidden: boolean}>) {
  return (
    <Column isFlexible collapsable={false} aria-hidden={isHidden}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: {justifyContent: 'flex-end'},
  touchBlocker: {pointerEvents: 'box-only'},
  sheet: {maxHeight: '88%', borderTopStartRadius: 24, borderTopEndRadius: 24},
  header: {gap: 16, paddingHorizontal: 16, paddingVertical: 8},
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radius.round,
  },
});
