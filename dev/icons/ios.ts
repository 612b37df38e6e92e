import {darkPalette, lightPalette} from '../../src/theme/palette';
import {LAUNCHER_BACKGROUND, renderMark, SPLASH_MARK_SIZE} from './renderMark';
import {writeAsset} from './writeAsset';

const SCALES = [1, 2, 3];
const THEMES = [
  {name: 'light', palette: lightPalette},
  {
    name: 'dark',
    palette: darkPalette,
    appearances: [{appearance: 'luminosity', value: 'dark'}],
  },
];

function writeContentsJson(directory: string, contents: object): Promise<void> {
  const json = JSON.stringify(
    {...contents, info: {author: 'xcode', version: 1}},
    null,
    2,
  );
  return writeAsset(`${directory}/Contents.json`, `${json}\n`);
}

async function writeAppIcon(directory: string): Promise<void> {
  const filename = 'icon.png';
  // The App Store rejects an icon that has an alpha channel.
  const icon = await renderMark(
    {canvasSize: 1024, markSize: 700, colors: darkPalette},
    1,
  )
    .flatten({background: LAUNCHER_BACKGROUND})
    .toBuffer();
  await writeAsset(`${directory}/${filename}`, icon);
  await writeContentsJson(directory, {
    images: [
      {filename, idiom: 'universal', platform: 'ios', size: '1024x1024'},
    ],
  });
}

async function writeSplashMark(directory: string): Promise<void> {
  const images = [];
  for (const {name, palette, appearances} of THEMES) {
    const image = {
      canvasSize: SPLASH_MARK_SIZE,
      markSize: SPLASH_MARK_SIZE,
      colors: palette,
    };
    for (const scale of SCALES) {
      const filename = `${name}@${scale}x.png`;
      await writeAsset(
        `${directory}/${filename}`,
        await renderMark(image, scale).toBuffer(),
      );
      images.push({
        appearances,
        filename,
        idiom: 'universal',
        scale: `${scale}x`,
      });
    }
  }
  await writeContentsJson(directory, {images});
}

function writeCanvasColor(directory: string): Promise<void> {
  return writeContentsJson(directory, {
    colors: THEMES.map(({palette: {canvas}, appearances}) => ({
      appearances,
      idiom: 'universal',
      color: {
        'color-space': 'srgb',
        components: {
          red: `0x${canvas.slice(1, 3)}`,
          green: `0x${canvas.slice(3, 5)}`,
          blue: `0x${canvas.slice(5, 7)}`,
          alpha: '1.000',
        },
      },
    })),
  });
}

export async function writeIosAssets(outputDirectory: string): Promise<void> {
  await writeAppIcon(`${outputDirectory}/AppIcon.appiconset`);
  await writeSplashMark(`${outputDirectory}/SplashMark.imageset`);
  await writeCanvasColor(`${outputDirectory}/Canvas.colorset`);
}
