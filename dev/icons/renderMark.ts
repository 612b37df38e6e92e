import sharp, {type Sharp} from 'sharp';
import {createMarkSvg} from '../../src/assets/mark';
import {darkPalette} from '../../src/theme/palette';

export type MarkImage = {
  /** Side lengths in density-independent units. The mark is centred. */
  canvasSize: number;
  markSize: number;
  colors: Parameters<typeof createMarkSvg>[0];
  /** The colour of a circle behind the mark. */
  circleColor?: string;
};

export const LAUNCHER_BACKGROUND = darkPalette.surface;
/** LaunchScreen.storyboard shows the mark at its intrinsic size. */
export const SPLASH_MARK_SIZE = 112;

export function renderMark(image: MarkImage, scale: number): Sharp {
  const {canvasSize, markSize, colors, circleColor = 'none'} = image;
  const pixelSize = canvasSize * scale;
  const offset = (canvasSize - markSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${canvasSize} ${canvasSize}">
    <circle cx="50%" cy="50%" r="46%" fill="${circleColor}"/>
    <svg x="${offset}" y="${offset}" width="${markSize}" height="${markSize}">${createMarkSvg(colors)}</svg>
  </svg>`;
  return sharp(Buffer.from(svg)).png({compressionLevel: 9});
}
