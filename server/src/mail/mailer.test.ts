import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';
import {expect, onTestFinished, test, vi} from 'vitest';
import {createSmtpMailer, isUnknownRecipientError} from './mailer';

const MAIL = {to: 'reader@example.org', subject: 'Hi', text: 'Hi', html: 'Hi'};

/** Resolves to the host of an SMTP server that offers no TLS. */
async function startSmtpServer(handlers) {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    ...handlers,
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise(resolve => server.close(resolve)));
  return `127.0.0.1:${listener.address().port}`;
}

const sendMail = smtpUrl =>
  createSmtpMailer(smtpUrl, 'halqa@example.org').send(MAIL);

test('sends no login to a server without TLS', async () => {
  const onAuth = vi.fn();
  const host = await startSmtpServer({onAuth});

  await expect(sendMail(`smtp://user:secret@${host}`)).rejects.toThrow(
    'STARTTLS',
  );
  expect(onAuth).not.toHaveBeenCalled();
});

test('sends a login without TLS when the URL has requireTLS=false', async () => {
  const onAuth = vi.fn((_login, _session, callback) =>
    callback(null, {user: 'user'}),
  );
  const host = await startSmtpServer({onAuth});

  await sendMail(`smtp://user:secret@${host}?requireTLS=false`);
  expect(onAuth).toHaveBeenCalledOnce();
});

test.each([
  ['5.1.1 No such user', true],
  ['5.7.1 Relaying denied', false],
])('isUnknownRecipientError for "550 %s" is %s', async (message, expected) => {
  const host = await startSmtpServer({
    onRcptTo: (_address, _session, callback) => callback(new Error(message)),
  });

  expect(await sendMail(`smtp://${host}`).catch(isUnknownRecipientError)).toBe(
    expected,
  );
});
