import {once} from 'node:events';
import {connect} from 'node:net';
import {text as readText} from 'node:stream/consumers';
import {describe, expect, test} from 'vitest';
import WebSocket from 'ws';
import {startServerProcess} from '../support/serverProcess';
import {setUpBackend} from '../support/setUpBackend';

const backend = await setUpBackend();

const isListening = server =>
  fetch(`${server.url}/health`).then(
    () => true,
    () => false,
  );

describe('starting', () => {
  test.concurrent.each([
    [
      'a missing setting',
      () => ({SMTP_URL: ''}),
      /^SMTP_URL must be set .*\.\n$/,
    ],
    [
      'another secret',
      () => ({HALQA_SECRET: 'x'.repeat(32)}),
      /^HALQA_SECRET is not the secret .*\.\n$/,
    ],
    [
      'a port in use',
      () => ({PORT: new URL(backend.url).port}),
      /^Cannot listen .*EADDRINUSE\)\.\n$/,
    ],
  ])(
    '%s stops the start with one sentence',
    async (_name, getEnvironment, expected) => {
      await expect(
        startServerProcess(backend, getEnvironment()),
      ).rejects.toThrow(expected);
    },
  );

  test('logs why SMTP does not work', async ({onTestFinished}) => {
    backend.mail.setAvailable(false);
    onTestFinished(() => backend.mail.setAvailable(true));
    const server = await startServerProcess(backend);
    onTestFinished(() => server.stop());

    await expect
      .poll(server.getOutput)
      .toMatch(/SMTP_URL does not work.*Unavailable/);
  });
});

test('SIGTERM finishes the request in progress and exits cleanly despite open sockets', async ({
  onTestFinished,
}) => {
  const server = await startServerProcess(backend);
  const unresponsiveSocket = new WebSocket(`${server.url}/v1/live`, [
    'bearer',
    backend.editor.token,
  ]);
  onTestFinished(() => unresponsiveSocket.terminate());
  await once(unresponsiveSocket, 'open');
  unresponsiveSocket.pause();
  const connection = connect(Number(new URL(server.url).port), '127.0.0.1');
  connection.write(
    [
      'PATCH /v1/me HTTP/1.1',
      'Host: localhost',
      `Authorization: Bearer ${backend.editor.token}`,
      'Content-Type: application/json',
      'Content-Length: 2',
      'Expect: 100-continue',
      '\r\n',
    ].join('\r\n'),
  );
  await once(connection, 'readable');

  const exitCode = server.stop('SIGTERM');
  await expect.poll(() => isListening(server)).toBe(false);
  connection.write('{}');

  expect(await readText(connection)).toContain('HTTP/1.1 200 OK');
  expect(await exitCode).toBe(0);
  expect(server.getOutput()).not.toContain('"error"');
});

test('npm run server passes SIGTERM on to the server', async () => {
  const server = await startServerProcess(backend, {}, [
    'npm',
    'run',
    'server',
  ]);
  expect(await server.stop('SIGTERM')).toBe(0);
  expect(await isListening(server)).toBe(false);
});
