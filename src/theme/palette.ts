export const darkPalette = {
  canvas: '#000000',
  surface: '#15181D',
  raised: '#20242B',
  line: '#2C3139',
  ink: '#F4F6F8',
  inkSoft: '#9AA6B2',
  accent: '#3AAEF8',
  onAccent: '#00192B',
  story: '#BBA4FF',
  ok: '#2FCB94',
  warn: '#FFC94A',
  danger: '#FF7A82',
  scrim: '#000000A6',
  onScrim: '#FFFFFF',
};

type Palette = typeof darkPalette;
export type ColorName = keyof Palette;

export const lightPalette: Palette = {
  canvas: '#E9EEF4',
  surface: '#FFFFFF',
  raised: '#F3F6FA',
  line: '#D3DBE5',
  ink: '#0F172A',
  inkSoft: '#526074',
  accent: '#0963B5',
  onAccent: '#FFFFFF',
  story: '#6538C4',
  ok: '#0A704C',
  warn: '#845600',
  danger: '#BA1C36',
  scrim: darkPalette.scrim,
  onScrim: darkPalette.onScrim,
};
