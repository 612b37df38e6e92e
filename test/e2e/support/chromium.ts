import {existsSync} from 'node:fs';
import path from 'node:path';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const programPath = process.env.PATH.split(path.delimiter)
    .flatMap(directory => PROGRAM_NAMES.map(name => path.join(directory, name)))
    .find(existsSync);
  if (!programPath) {
    throw new Error(
      'Chromium is not on PATH; install it or set CHROMIUM_PATH.',
    );
  }
  return programPath;
}

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH || findChromium(),
  args: [
    '--disable-gpu',
    // Chromium paints off-screen tiles on a background worker. Under load, a page
    // can freeze for good when it scrolls to a tile that this worker is painting.
    // With one tile for each layer, a visible layer has no off-screen tile.
    '--max-untiled-layer-width=8192',
    '--max-untiled-layer-height=8192',
  ],
};
