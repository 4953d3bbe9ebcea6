import { createTransport } from 'nodemailer';

import type { Settings } from '../hosting/settings';

export type Mailer = {
  sendCode: (email: string, code: string, validMinutes: number) => Promise<void>;
  /** Takes about as long as sending, and fails when that would, so a withheld code looks like a sent one. */
  pretendToSend: () => Promise<unknown>;
};

const terminalMailer: Mailer = {
  sendCode: async (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
  pretendToSend: async () => {},
};

export function createMailer(mail: Settings['mail']): Mailer {
  if (!mail) return terminalMailer;
  const transport = createTransport({
    url: mail.url,
    connectionTimeout: 8000,
    greetingTimeout: 8000,
    socketTimeout: 15_000,
  });
  return {
    async sendCode(email, code, validMinutes) {
      await transport.sendMail({
        from: mail.from,
        to: { name: '', address: email },
        // The code stays out of the subject, which lock screens and mail logs show.
        subject: 'Your code for Couples Private Connection',
        text: [
          `Your code is ${code}`,
          `It works once, for ${validMinutes} minutes. It opens your account, so give it to no one.`,
          "If you didn't ask for it, you can ignore this message.",
        ].join('\n\n'),
      });
    },
    pretendToSend: () => transport.verify(),
  };
}
