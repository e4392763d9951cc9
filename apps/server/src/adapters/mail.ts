import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

// Someone waits on the sign-in screen, and their app gives up after eight seconds.
const TIMEOUT_MS = 6000;

export function createMailer({ smtpUrl, mailFrom }: Settings): Mailer | null {
  if (!smtpUrl) return null;
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 5 * TIMEOUT_MS,
  });
  return async ({ to, ...mail }) => {
    await transport.sendMail({ ...mail, from: mailFrom, to: { name: '', address: to } });
  };
}
