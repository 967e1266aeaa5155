import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import { isLoopback } from './config';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** PNG pictures that the HTML shows by `cid`. */
  pictures: { cid: string; content: Buffer }[];
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  close(): void;
}

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    pool: true,
    // Mail carries sign-in codes and tickets.
    requireTLS: !isLoopback(url),
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });
  return {
    async send({ to, pictures, ...content }) {
      const attachments = pictures.map((picture) => ({ ...picture, filename: `${picture.cid}.png` }));
      await transport.sendMail({ ...content, from, to: { name: '', address: to }, attachments });
    },
    close: () => transport.close(),
  };
}

export function createLogMailer(log: Logger): Mailer {
  return {
    async send({ to, subject, text }) {
      log.info({ mail: { to, subject, text } }, 'mail');
    },
    close() {},
  };
}
