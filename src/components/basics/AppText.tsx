import {
  getDirection,
  getParagraphLanguage,
  type Language,
} from '@halqa/contract';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useAppTheme} from '../../context/appTheme';
import {useAppLanguage, usePlatform} from '../../context/services';
import {
  fontFamilies,
  getTextStyle,
  type FontWeight,
  type TextVariant,
} from '../../theme/metrics';
import type {ColorName} from '../../theme/palette';
import {addDirectionMarks} from '../../utils/textDirection';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  scale?: number;
  /** The language of the item that the text belongs to; it decides the alignment. */
  language?: Language;
  isCentered?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'ink',
  weight,
  scale,
  language,
  isCentered,
  style,
  children,
  ...props
}: Props) {
  const {colors} = useAppTheme();
  const appLanguage = useAppLanguage();
  const {direction} = usePlatform().layout;
  const text = typeof children === 'string' ? children : undefined;
  const textLanguage = language
    ? getParagraphLanguage(text ?? '', language)
    : appLanguage;
  const isOpposite =
    language !== undefined && getDirection(textLanguage) !== direction;

  return (
    <Text
      {...props}
      style={[
        getTextStyle(variant, textLanguage, {weight, scale}),
        {color: colors[color]},
        isOpposite ? styles.end : styles.start,
        isCentered && styles.center,
        style,
      ]}>
      {text === undefined
        ? children
        : addDirectionMarks(text, language ?? appLanguage)}
    </Text>
  );
}

/** A run inside AppText, which inherits its size. */
export function TextSpan({
  color,
  weight,
  style,
  ...props
}: TextProps & Pick<Props, 'color' | 'weight'>) {
  const {colors} = useAppTheme();
  return (
    <Text
      {...props}
      style={[
        color && {color: colors[color]},
        weight && {fontFamily: fontFamilies[weight]},
        style,
      ]}
    />
  );
}

// In a right-to-left layout React Native swaps left and right.
const styles = StyleSheet.create({
  start: {textAlign: 'left'},
  end: {textAlign: 'right'},
  center: {textAlign: 'center'},
});
