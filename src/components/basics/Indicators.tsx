import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useAppTheme} from '../../context/appTheme';
import {radius} from '../../theme/metrics';
import type {ColorName} from '../../theme/palette';

type Props = {fraction: number; label: string; color?: ColorName};

/** Fills from the start edge, which is the right in Arabic. */
export function ProgressBar({fraction, label, color = 'accent'}: Props) {
  const {colors} = useAppTheme();
  const percentage = Math.round(fraction * 100);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%` as const),
  }));
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, {backgroundColor: colors.line}]}>
      <Animated.View
        style={[styles.bar, {backgroundColor: colors[color]}, fillStyle]}
      />
    </View>
  );
}

export function Spinner() {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
  );
}

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: radius.round},
});
