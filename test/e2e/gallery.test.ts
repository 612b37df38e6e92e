import {limits} from '@halqa/contract';
import {createAlbum} from '../support/factories';
import {
  createClip,
  createPhoto,
  FFMPEG_SKIP_REASON,
  shouldSkipVideoTests,
} from '../support/mediaFiles';
import {listMediaPaths, uploadMedia} from '../support/uploads';
import {expect, test} from './support/fixtures';

const UPLOAD_URL = /\/media\?mediaId=/;
const SCREEN_WIDTH = 390;
const CENTER = {x: 195, y: 422};
const LEFT = {x: 60, y: 422};
const RIGHT = {x: 330, y: 422};
const TOUCH_STEP_COUNT = 10;

const getTiles = phone => phone.getButton(/^(Photo|Video) \d/);
const getImage = (phone, url) =>
  phone.page.locator(`img[data-url$="${url}"]:not([aria-hidden=true] *)`);
const tapInSheet = (phone, name) =>
  phone.page
    .getByRole('dialog')
    .getByRole('button', {name, exact: true})
    .click();

async function createPhotoAlbum(backend, photoCount) {
  const album = await createAlbum(backend);
  const photos = [];
  for (let index = 0; index < photoCount; index += 1) {
    photos.push(await uploadMedia(backend, album, await createPhoto()));
  }
  return {album, photos};
}

async function listMedia(backend, {id}) {
  return (await backend.editor.call('listEditorAlbumMedia', {params: {id}}))
    .items;
}

async function createPhotoFile(name, width = 120) {
  return {name, mimeType: 'image/jpeg', buffer: await createPhoto({width})};
}

async function openAlbumList(phone) {
  await phone.openTab(phone.t('tabs.MoreTab'));
  await phone.tapButton(phone.t('gallery.title'));
}

async function openEditorAlbums(phone) {
  await phone.openTab('Editor');
  await phone.tapButton(/^Albums/);
}

async function pickFiles(phone, files) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Add photos and videos');
  await (await fileChooser).setFiles(files);
}

/** Waits until the full-size photo rests at this horizontal position, centred vertically. */
async function expectPhotoAt(phone, photo, {x = 0, width = SCREEN_WIDTH} = {}) {
  await expect
    .poll(async () => {
      const box = await getImage(phone, photo.url).boundingBox();
      return [box.x, box.width, box.y + box.height / 2];
    })
    .toEqual([x, width, CENTER.y].map(value => expect.closeTo(value, 0)));
}

async function openFirstPhoto(phone, photo) {
  await openAlbumList(phone);
  await phone.tapButton(/Summer workshop|ورشة الصيف/);
  await phone.tapButton(phone.t('gallery.itemLabels.photo', {number: 1}));
  await expectPhotoAt(phone, photo);
}

/** Moves one finger along each [start, end] path at the same time. */
async function dragFingers({page}, ...paths) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= TOUCH_STEP_COUNT; step += 1) {
    const fraction = step / TOUCH_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([start, end], id) => ({
        id,
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('acceptance check 12: three photos and a video fill the grid, and the video plays until swiped away', async ({
  backend,
  openPhone,
}, testInfo) => {
  if (shouldSkipVideoTests()) {
    // The list reporter does not print a skip's reason.
    console.warn(`Skipped acceptance check 12: ${FFMPEG_SKIP_REASON}`);
    testInfo.skip(true, FFMPEG_SKIP_REASON);
  }
  const editor = await openPhone({account: backend.editor});
  await openEditorAlbums(editor);
  await editor.tapButton('New album');
  await editor.fillField('Title (English)', 'Open day');
  await editor.tapButton('Save');
  await pickFiles(editor, [
    await createPhotoFile('first.jpg'),
    await createPhotoFile('second.jpg'),
    await createPhotoFile('ورشة الصيف (1).jpg'),
    {
      name: 'clip.mp4',
      mimeType: 'video/mp4',
      buffer: await createClip({durationSec: 8}),
    },
  ]);
  await expect(editor.getButton('Video 4 · 0:08')).toBeVisible();

  const reader = await openPhone({hasTouch: true});
  const video = reader.page.locator('video');
  await openAlbumList(reader);
  await reader.tapButton(/Open day.*3 photos · 1 video/);
  await expect(getTiles(reader)).toHaveCount(4);
  await reader.tapButton('Video 4 · 0:08');
  await expect(reader.getText('4 of 4')).toBeVisible();
  await expect(video).toHaveCount(0);
  await reader.tapButton('Play');
  await expect
    .poll(() => video.evaluate(element => element.currentTime))
    .toBeGreaterThan(0.5);

  await dragFingers(reader, [LEFT, RIGHT]);
  await expect(reader.getText('3 of 4')).toBeVisible();
  await expect(video).toHaveCount(0);
});

test('the viewer swipes both ways, mirrored in Arabic', async ({
  backend,
  openPhone,
}) => {
  const {photos} = await createPhotoAlbum(backend, 2);
  for (const [language, forwardPath] of [
    ['en', [RIGHT, LEFT]],
    ['ar', [LEFT, RIGHT]],
  ]) {
    const phone = await openPhone({language, hasTouch: true});
    await openFirstPhoto(phone, photos[0]);

    await dragFingers(phone, forwardPath);
    await expectPhotoAt(phone, photos[1]);
    await expect(
      phone.getText(phone.t('common.position', {index: 2, total: 2})),
    ).toBeVisible();

    await dragFingers(phone, forwardPath.toReversed());
    await expectPhotoAt(phone, photos[0]);
  }
});

test('a drag pans a zoomed photo, and closes the viewer once zoomed out', async ({
  backend,
  openPhone,
}) => {
  const {photos} = await createPhotoAlbum(backend, 2);
  const phone = await openPhone({hasTouch: true});
  await openFirstPhoto(phone, photos[0]);

  await dragFingers(
    phone,
    [
      {...CENTER, y: 402},
      {...CENTER, y: 102},
    ],
    [
      {...CENTER, y: 442},
      {...CENTER, y: 742},
    ],
  );
  const measurePhoto = () => getImage(phone, photos[0].url).boundingBox();
  await expect
    .poll(async () => (await measurePhoto()).width)
    .toBeGreaterThan(2 * SCREEN_WIDTH);

  const zoomedX = (await measurePhoto()).x;
  await dragFingers(phone, [RIGHT, LEFT]);
  await expect
    .poll(async () => (await measurePhoto()).x)
    .toBeLessThan(zoomedX - 100);
  await expect(phone.getText('1 of 2')).toBeVisible();

  await phone.page.mouse.dblclick(CENTER.x, CENTER.y);
  await expectPhotoAt(phone, photos[0]);
  await dragFingers(phone, [CENTER, {...CENTER, y: 742}]);
  await expect(getTiles(phone)).toHaveCount(2);
});

test('a listed album opens offline with its thumbnails', async ({
  backend,
  openPhone,
}) => {
  const {photos} = await createPhotoAlbum(backend, 2);
  const {thumbUrl, url} = photos[1];
  const phone = await openPhone();
  await openAlbumList(phone);
  await expect
    .poll(() =>
      phone.page.evaluate(
        async path => Boolean(await caches.match(path)),
        thumbUrl,
      ),
    )
    .toBe(true);

  await phone.goOffline();
  await phone.tapButton(/Summer workshop/);
  await expect(getImage(phone, thumbUrl)).toBeVisible();
  await phone.tapButton('Photo 2');
  await expect(
    phone.getText('The full photo needs a connection.'),
  ).toBeVisible();
  await expect(getImage(phone, thumbUrl)).toBeVisible();

  await phone.goOnline();
  await phone.tapButton('Retry');
  await expect(getImage(phone, url)).toBeVisible();
});

test('each upload is refused, cancelled or retried by itself, and none is added twice', async ({
  backend,
  openPhone,
}) => {
  const album = await createAlbum(backend);
  const phone = await openPhone({account: backend.editor});
  const stallRequest = () => {};
  const loseResponse = async route => {
    await route.fetch();
    await route.abort();
  };
  const uploadHandlers = [stallRequest, loseResponse];
  await phone.page.route(UPLOAD_URL, route =>
    uploadHandlers.length > 0
      ? uploadHandlers.shift()(route)
      : route.continue(),
  );
  await openEditorAlbums(phone);
  await phone.tapButton(/Summer workshop/);
  await pickFiles(phone, [
    {
      name: 'oversize.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.alloc(limits.photoBytes + 1),
    },
    await createPhotoFile('stalled.jpg', 101),
    await createPhotoFile('lost-response.jpg', 102),
    await createPhotoFile('last.jpg', 103),
  ]);

  await expect(
    phone.getText('oversize.jpgA photo can be 20 MB at most.'),
  ).toBeVisible();
  await expect(phone.getButton('Retry: oversize.jpg')).toBeHidden();

  await expect.poll(() => uploadHandlers).not.toContain(stallRequest);
  await phone.tapButton('Cancel: stalled.jpg');
  await phone.tapButton('Retry: lost-response.jpg');
  await expect(phone.getButton(/^Cancel: /)).toHaveCount(1);
  await expect(getTiles(phone)).toHaveCount(2);
  expect(await listMedia(backend, album)).toMatchObject([
    {width: 102},
    {width: 103},
  ]);
});

test('an editor reorders, chooses the cover, removes a photo and deletes the album', async ({
  backend,
  openPhone,
}) => {
  const initialPaths = await listMediaPaths(backend);
  const {
    album,
    photos: [first, second, third],
  } = await createPhotoAlbum(backend, 3);
  const phone = await openPhone({account: backend.editor});
  await openEditorAlbums(phone);
  await phone.tapButton(/Summer workshop/);

  await phone.tapButton('Photo 3');
  await tapInSheet(phone, 'Make it the cover');
  await phone.tapButton('Photo 3 · Cover');
  await tapInSheet(phone, 'Move earlier');
  await expect(phone.getButton('Photo 2 · Cover')).toBeVisible();

  await phone.tapButton('Photo 1');
  await tapInSheet(phone, 'View');
  await expectPhotoAt(phone, first);
  await phone.tapButton('Remove');
  await tapInSheet(phone, 'Remove');
  await expect(phone.getText('1 of 2')).toBeVisible();
  await expectPhotoAt(phone, third);
  await phone.tapButton('Close');
  await expect(getTiles(phone)).toHaveCount(2);
  expect(await listMedia(backend, album)).toEqual([third, second]);

  await phone.tapButton('Edit');
  await phone.tapButton('More options');
  await tapInSheet(phone, 'Delete');
  await expect(
    phone.getText(phone.t('albumEditor.deleteMessage')),
  ).toBeVisible();
  await tapInSheet(phone, 'Delete');
  await expect(phone.getText(phone.t('editor.emptyList'))).toBeVisible();
  expect(await listMediaPaths(backend)).toEqual(initialPaths);
});
