import { HOUR_MS } from '@couples/contract/days';

import type { Mail } from './mailer';

/** Why a person gets a mail. `dayEndsAt` is set when it reminds them of the streak. */
export type Alert = { somethingWaits: boolean; dayEndsAt?: number };

function timeLeft(leftMs: number): string {
  const hours = Math.round(leftMs / HOUR_MS);
  if (leftMs < HOUR_MS) return 'less than an hour';
  return hours === 1 ? 'about an hour' : `about ${hours} hours`;
}

/** Names no one and quotes nothing: a mailbox is not the couple's private space. */
export function writeAlert(
  { somethingWaits, dayEndsAt }: Alert,
  links: { app: string; optOut: string },
): Omit<Mail, 'to'> {
  const paragraphs = [
    somethingWaits && 'Something is waiting for you in Couples Private Connection.',
    dayEndsAt && `You haven't tapped today, and your streak's day ends in ${timeLeft(dayEndsAt - Date.now())}.`,
    `Open the app:\n${links.app}`,
    'No other mail follows until you have opened it.',
    `Turn these mails off:\n${links.optOut}`,
  ];
  return {
    subject: somethingWaits ? 'Something is waiting for you' : 'There is still time for your streak today',
    text: paragraphs.filter(Boolean).join('\n\n'),
    headers: {
      'Auto-Submitted': 'auto-generated',
      'List-Unsubscribe': `<${links.optOut}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}
