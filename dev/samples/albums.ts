import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import sharp from 'sharp';
import {drawCoverArt} from '../../src/assets/coverArt';
import type {SampleContext} from './sampleContext';

const PHOTO_SIZE = {width: 900, height: 600};
const PHOTOS_PER_ALBUM = 11;

async function drawPhoto(seed: string): Promise<Blob> {
  const paths = drawCoverArt(seed, PHOTO_SIZE).map(
    ({path, color}) => `<path d="${path}" fill="${color}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PHOTO_SIZE.width}" height="${PHOTO_SIZE.height}">${paths.join('')}</svg>`;
  return new Blob([await sharp(Buffer.from(svg)).png().toBuffer()]);
}

/** Returns null when ffmpeg is not installed. */
async function drawClip(): Promise<Blob | null> {
  const source =
    'gradients=size=640x360:duration=6:speed=0.05:c0=0x5B3E96:c1=0xFFC08A';
  try {
    const {stdout} = await promisify(execFile)(
      'ffmpeg',
      `-v error -f lavfi -i ${source} -pix_fmt yuv420p -movflags frag_keyframe -f mp4 -`.split(
        ' ',
      ),
      {encoding: 'buffer', maxBuffer: Infinity},
    );
    return new Blob([stdout]);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

export async function loadAlbums({editor}: SampleContext) {
  const {items: events} = await editor.call('listEditorEvents');
  const clip = await drawClip();
  for (const event of events.filter(candidate => candidate.isOver).reverse()) {
    const {id} = await editor.call('createAlbum', {
      body: {title: event.title, eventId: event.id},
    });
    const photos = await Promise.all(
      Array.from({length: PHOTOS_PER_ALBUM}, (_, index) =>
        drawPhoto(`${event.title.en} ${index}`),
      ),
    );
    for (const file of clip ? photos.toSpliced(1, 0, clip) : photos) {
      await editor.call('uploadAlbumMedia', {params: {id}, file});
    }
  }
}
