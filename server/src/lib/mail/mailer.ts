import { createTransport } from 'nodemailer';

import type { Settings } from '../hosting/settings';

export type Mail = { to: string; subject: string; text: string; headers?: Record<string, string> };

export type Mailer = {
  send: (mail: Mail) => Promise<unknown>;
  /** Connects and signs in to the mail server, and sends nothing. */
  verify: () => Promise<unknown>;
};

function notSetUp(): Promise<never> {
  return Promise.reject(new Error('SMTP_URL is not set'));
}

export function createMailer(settings: Settings['mail']): Mailer {
  if (!settings) return { send: notSetUp, verify: notSetUp };
  const transport = createTransport({
    url: settings.url,
    connectionTimeout: 8000,
    greetingTimeout: 8000,
    socketTimeout: 15_000,
  });
  return {
    send: ({ to, ...mail }) => transport.sendMail({ ...mail, from: settings.from, to: { name: '', address: to } }),
    verify: () => transport.verify(),
  };
}
