import {createTransport} from 'nodemailer';

export type Mail = {to: string; subject: string; text: string; html: string};
export type Mailer = {send(mail: Mail): Promise<void>};

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  // With a URL, nodemailer takes its options from the query string alone.
  for (const option of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    if (!url.searchParams.has(option)) {
      url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
    }
  }
  const transport = createTransport(url.href, {from});
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
