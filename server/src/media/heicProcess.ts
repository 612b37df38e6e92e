// Runs as a child process: decoding blocks for seconds and never frees its memory.
import {readFile} from 'node:fs/promises';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';

const [inputPath = '', maxSide] = process.argv.slice(2);
const {width, height, data} = await decodeHeic({
  buffer: await readFile(inputPath),
});
const png = await sharp(data, {raw: {width, height, channels: 4}})
  .resize(Number(maxSide), Number(maxSide), {
    fit: 'inside',
    withoutEnlargement: true,
  })
  .png({compressionLevel: 0})
  .toBuffer();
process.stdout.write(png);
