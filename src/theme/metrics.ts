import type {Language} from '@halqa/contract';
import type {TextSize} from '../store/settings';

export const radius = {card: 16, control: 12, round: 999};
export const TOUCH_TARGET = 44;
export const HEADER_HEIGHT = 60;
export const TAB_BAR_HEIGHT = 62;

/** Each weight is its own family, which is the only way that works on Android. */
export const fontFamilies = {
  regular: 'IBMPlexSansArabic-Regular',
  semiBold: 'IBMPlexSansArabic-SemiBold',
  bold: 'IBMPlexSansArabic-Bold',
};
export type FontWeight = keyof typeof fontFamilies;

const variants = {
  display: {fontSize: 30, weight: 'bold', lineHeights: {en: 1.3, ar: 1.55}},
  title: {fontSize: 24, weight: 'bold', lineHeights: {en: 1.33, ar: 1.6}},
  heading: {fontSize: 18, weight: 'bold', lineHeights: {en: 1.4, ar: 1.65}},
  reading: {fontSize: 17, weight: 'regular', lineHeights: {en: 1.6, ar: 1.85}},
  action: {fontSize: 16, weight: 'semiBold', lineHeights: {en: 1.45, ar: 1.65}},
  label: {fontSize: 15, weight: 'semiBold', lineHeights: {en: 1.45, ar: 1.65}},
  body: {fontSize: 15, weight: 'regular', lineHeights: {en: 1.45, ar: 1.65}},
  meta: {fontSize: 13, weight: 'regular', lineHeights: {en: 1.45, ar: 1.65}},
  caption: {
    fontSize: 12,
    weight: 'semiBold',
    lineHeights: {en: 1.45, ar: 1.65},
  },
} as const;
export type TextVariant = keyof typeof variants;

export const readingScales: Record<TextSize, number> = {
  small: 0.9,
  medium: 1,
  large: 1.18,
  largest: 1.4,
};

export function getTextStyle(
  variant: TextVariant,
  language: Language,
  options: {weight?: FontWeight; scale?: number} = {},
) {
  const {fontSize, weight, lineHeights} = variants[variant];
  const scaledSize = Math.round(fontSize * (options.scale ?? 1));
  return {
    fontFamily: fontFamilies[options.weight ?? weight],
    fontSize: scaledSize,
    lineHeight: Math.round(scaledSize * lineHeights[language]),
  };
}
