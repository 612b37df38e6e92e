import {
  getDirection,
  getParagraphLanguage,
  type Direction,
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
import {addDirectionMarks, hasLetters} from '../../utils/textDirection';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  scale?: number;
  /** The language of the item that the text belongs to; it decides the alignment. */
  language?: Language;
  isCentered?: boolean;
};

/** Aligns a Text to the side on which language starts. */
export function getAlignmentStyle(
  language: Language,
  layoutDirection: Direction,
) {
  return getDirection(language) === layoutDirection ? styles.start : styles.end;
}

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
  // Phones clip Arabic glyphs to the shorter English line height.
  const lineLanguage = hasLetters(text ?? '', 'ar') ? 'ar' : textLanguage;

  return (
    <Text
      {...props}
      style={[
        getTextStyle(variant, lineLanguage, {weight, scale}),
        {color: colors[color]},
        language ? getAlignmentStyle(textLanguage, direction) : styles.start,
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
