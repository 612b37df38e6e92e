// Runs as a child process: decoding blocks for seconds and never frees its memory.
import {readFile} from 'node:fs/promises';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';

const [inputPath = '', outputPath = ''] = process.argv.slice(2);
const {width, height, data} = await decodeHeic({
  buffer: await readFile(inputPath),
});
await sharp(data, {raw: {width, height, channels: 4}})
  .jpeg({quality: 95})
  .toFile(outputPath);
