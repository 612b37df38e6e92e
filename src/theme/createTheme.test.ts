import {processColor} from 'react-native';
import {themes} from './createTheme';

const MIN_CONTRAST = 4.5;
const ACTION_COLORS = ['accent', 'story', 'ok', 'warn', 'danger'];

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(color) {
  const argb = new DataView(new ArrayBuffer(4));
  argb.setUint32(0, processColor(color));
  const [red, green, blue] = [1, 2, 3]
    .map(offset => argb.getUint8(offset) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const values = [foreground, background].map(
    color => getLuminance(color) + 0.05,
  );
  return Math.max(...values) / Math.min(...values);
}

describe.each(Object.entries(themes))(
  '%s theme',
  (_name, {colors, getTint}) => {
    test.each(['ink', 'inkSoft', ...ACTION_COLORS])(
      '%s is readable on every background',
      name => {
        for (const background of [
          colors.canvas,
          colors.surface,
          colors.raised,
          getTint(name),
        ]) {
          expect(getContrast(colors[name], background)).toBeGreaterThanOrEqual(
            MIN_CONTRAST,
          );
        }
      },
    );

    test.each(ACTION_COLORS)('a label is readable on a button in %s', name => {
      expect(getContrast(colors.onAccent, colors[name])).toBeGreaterThanOrEqual(
        MIN_CONTRAST,
      );
    });

    test.each(ACTION_COLORS)('text is readable on a notice in %s', name => {
      expect(getContrast(colors.ink, getTint(name))).toBeGreaterThanOrEqual(
        MIN_CONTRAST,
      );
    });
  },
);
