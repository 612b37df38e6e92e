import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useAppTheme} from '../../context/appTheme';

type Props = PropsWithChildren<{percentage: number; size: number}>;

const RING = {cx: 50, cy: 50, r: 45, strokeWidth: 9, fill: 'none'};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function getScoreColor(percentage: number) {
  return percentage >= 50 ? 'ok' : 'warn';
}

export function ScoreRing({percentage, size, children}: Props) {
  const {colors} = useAppTheme();
  return (
    <View style={[styles.ring, {width: size, height: size}]}>
      <Svg
        viewBox="0 0 100 100"
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.line} />
        {percentage > 0 && (
          <Circle
            {...RING}
            stroke={colors[getScoreColor(percentage)]}
            strokeLinecap="round"
            strokeDasharray={[
              (CIRCUMFERENCE * percentage) / 100,
              CIRCUMFERENCE,
            ]}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
});
