import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import type {Mail} from '../server/src/mail/mailer';

/** An SMTP server on loopback that keeps every message in memory. */
export async function startMailCatcher() {
  const messages: Mail[] = [];
  let isAvailable = true;
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onConnect: (_session, callback) =>
      callback(isAvailable ? null : new Error('Unavailable')),
    onData(stream, session, callback) {
      simpleParser(stream).then(({subject = '', text = '', html}) => {
        const to = session.envelope.rcptTo
          .map(recipient => recipient.address)
          .join();
        messages.push({to, subject, text, html: html || ''});
        callback();
      }, callback);
    },
  });
  // A server that is killed in the middle of a message resets its connection.
  smtpServer.on('error', () => {});
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    setAvailable(value: boolean) {
      isAvailable = value;
    },
    findLatestCode(email: string): string {
      const code = messages
        .findLast(
          message => message.to === email && /^\d{8}$/m.test(message.text),
        )
        ?.text.match(/^\d{8}$/m)?.[0];
      if (!code) {
        throw new Error(`No message with a code was sent to ${email}`);
      }
      return code;
    },
    close: () => new Promise<void>(resolve => smtpServer.close(resolve)),
  };
}
