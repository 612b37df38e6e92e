import {
  mkdtemp,
  readdir,
  readFile,
  rm,
  utimes,
  writeFile,
} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {beforeEach, describe, expect, onTestFinished, test, vi} from 'vitest';
import {createAlbum} from '../../../test/support/factories';
import {
  createClip,
  createPhoto,
  FFMPEG_SKIP_REASON,
  MP4_HEADER,
  shouldSkipVideoTests,
} from '../../../test/support/mediaFiles';
import {getOutcome} from '../../../test/support/outcomes';
import {waitForValue} from '../../../test/support/polling';
import {startServerProcess} from '../../../test/support/serverProcess';
import {setUpBackend} from '../../../test/support/setUpBackend';
import {
  listMediaPaths,
  sendMedia,
  uploadMedia,
  waitForConversion,
} from '../../../test/support/uploads';
import * as worker from '../jobs/worker';
import {deleteUnusedMedia} from '../media/cleanup';
import {convertQueuedVideos} from './videoConversion';

// With no worker in this process, each test decides when a conversion runs.
vi.spyOn(worker, 'startWorker').mockResolvedValueOnce(async () => {});

const backend = await setUpBackend();

let album;
beforeEach(async () => {
  album = await createAlbum(backend);
  return async () => {
    vi.unstubAllEnvs();
    await backend.editor.call('deleteAlbum', {params: album});
  };
});

describe('without ffmpeg on PATH', () => {
  beforeEach(() => {
    vi.stubEnv('PATH', backend.mediaDirectory);
  });

  test('refuses a video and says what is missing', async () => {
    const response = await sendMedia(backend.editor, album, MP4_HEADER);
    expect(await getOutcome(response)).toBe('415 ffmpegMissing');
  });

  test('accepts a photo', async () => {
    expect(
      await getOutcome(sendMedia(backend.editor, album, await createPhoto())),
    ).toBe('201');
  });
});

describe('a queued video', () => {
  let clip;
  let item;
  beforeEach(async ({skip}) => {
    skip(shouldSkipVideoTests(), FFMPEG_SKIP_REASON);
    clip ??= await createClip();
    item = await uploadMedia(backend, album, clip);
  });

  const runConversion = (signal = new AbortController().signal) =>
    convertQueuedVideos(backend.context, signal);
  const listOriginals = () =>
    readdir(backend.context.mediaStore.queueDirectory);

  async function expectStillQueued() {
    const {items} = await backend.editor.call('listEditorAlbumMedia', {
      params: album,
    });
    expect(items).toMatchObject([{status: 'processing'}]);
    expect(await listOriginals()).toEqual([item.id]);
  }

  /** Puts a shell script named ffmpeg first on PATH, and returns its path. */
  async function stubFfmpeg(script) {
    const directory = await mkdtemp(path.join(tmpdir(), 'halqa-ffmpeg-'));
    onTestFinished(() => rm(directory, {recursive: true}));
    const scriptPath = path.join(directory, 'ffmpeg');
    await writeFile(scriptPath, `#!/bin/sh\n${script}\n`, {mode: 0o755});
    vi.stubEnv('PATH', directory + path.delimiter + process.env.PATH);
    return scriptPath;
  }

  test('is hidden from readers', async () => {
    await expectStillQueued();
    expect(
      (await backend.guest.call('listAlbumMedia', {params: album})).items,
    ).toEqual([]);
  });

  test('is shown to readers, without its original, once converted', async () => {
    await runConversion();
    const {items} = await backend.guest.call('listAlbumMedia', {params: album});
    expect(items).toEqual([{...item, status: 'ready'}]);
    expect(await listOriginals()).toEqual([]);
  });

  test('responds to a range request once converted', async () => {
    await runConversion();
    const {status, headers} = await fetch(backend.url + item.url, {
      headers: {range: 'bytes=0-1'},
    });
    expect(status).toBe(206);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'video/mp4',
      'content-length': '2',
    });
  });

  test('is converted by the next server after one is killed during its conversion', async () => {
    const scriptPath = await stubFfmpeg('echo $$ > "$0.pid"; exec sleep 60');
    const firstServer = await startServerProcess(backend);
    onTestFinished(() => firstServer.stop());
    const ffmpegPid = await waitForValue(() =>
      readFile(`${scriptPath}.pid`, 'utf8').then(Number, () => null),
    );
    await firstServer.stop('SIGKILL');
    process.kill(ffmpegPid);
    vi.unstubAllEnvs();

    const secondServer = await startServerProcess(backend);
    onTestFinished(() => secondServer.stop());
    expect((await waitForConversion(backend, item)).status).toBe('ready');
  });

  test('stays queued when the server shuts down', async () => {
    await expect(runConversion(AbortSignal.abort())).rejects.toThrow('aborted');
    await expectStillQueued();
  });

  test.each([
    ['the disk is full', 'echo "No space left on device" >&2; exit 1'],
    ['ffmpeg exits on a signal', 'exit 255'],
    ['ffmpeg is terminated', 'kill -TERM $$'],
  ])('stays queued when %s', async (_name, script) => {
    await stubFfmpeg(script);
    await expect(runConversion()).rejects.toThrow('Command failed');
    await expectStillQueued();
  });

  test('keeps its original through the cleanup, however long it has waited', async () => {
    await utimes(backend.context.mediaStore.getQueuedVideoPath(item.id), 0, 0);
    await deleteUnusedMedia(backend.context);
    await expectStillQueued();
  });

  test('is marked as failed, without its original, when ffmpeg cannot decode it', async () => {
    await stubFfmpeg('exit 1');
    await runConversion();
    expect((await waitForConversion(backend, item)).status).toBe('failed');
    expect(await listOriginals()).toEqual([]);
  });

  test('leaves no file when it is deleted during its conversion', async () => {
    const {mediaStore} = backend.context;
    const {publishFiles} = mediaStore;
    vi.spyOn(mediaStore, 'publishFiles').mockImplementationOnce(
      (fileId, writeFiles) =>
        publishFiles(fileId, outputDirectory =>
          writeFiles(outputDirectory).finally(() =>
            backend.editor.call('deleteMedia', {params: item}),
          ),
        ),
    );
    await runConversion();
    expect((await listMediaPaths(backend)).join()).not.toContain(item.id);
  });
});
