import {createTransport} from 'nodemailer';

export type Mail = {to: string; subject: string; text: string; html: string};
export type Mailer = {
  send(mail: Mail): Promise<void>;
  /** Connects and logs in, without sending anything. */
  checkConnection(): Promise<void>;
};

const DEFAULT_OPTIONS = {
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  // Below the 30 s that the app waits for a code request.
  socketTimeout: 25_000,
};
// Enhanced status codes 5.1.1 to 5.1.3: no such mailbox, no such domain, bad syntax.
const UNKNOWN_RECIPIENT_RESPONSE = /^5\d\d[ -]5\.1\.[123]\b/;

export function isUnknownRecipientError(error: unknown): boolean {
  const {command, response = ''} = error as {
    command?: string;
    response?: string;
  };
  return command === 'RCPT TO' && UNKNOWN_RECIPIENT_RESPONSE.test(response);
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  // Without requireTLS, a login is sent in clear text when STARTTLS is not offered.
  const options = {...DEFAULT_OPTIONS, requireTLS: url.username !== ''};
  // With a URL, nodemailer takes its options from the query string alone.
  for (const [name, value] of Object.entries(options)) {
    if (!url.searchParams.has(name)) {
      url.searchParams.set(name, String(value));
    }
  }
  const transport = createTransport(url.href, {from});
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
    async checkConnection() {
      await transport.verify();
    },
  };
}
