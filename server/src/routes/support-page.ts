import { PAST_SPACE_DAYS } from '@couples/contract/limits';
import escapeHtml from 'escape-html';

import { renderPage } from './page';

export type SupportStep = 'email' | 'confirm' | 'deleted' | 'absent';

type SupportPage = {
  step: SupportStep;
  email: string;
  code: string;
  confirmation: string;
  codesGoToTerminal: boolean;
  error?: string;
};

function field(label: string, name: string, value: string, attributes: string): string {
  return `<label>${label}<input name="${name}" value="${escapeHtml(value)}" ${attributes} required></label>`;
}

function deletionStep({ step, email, code, confirmation, codesGoToTerminal, error }: SupportPage): string {
  const alert = error ? `<p role="alert">${escapeHtml(error)}</p>` : '';
  if (step === 'deleted')
    return `<h2>Your account is deleted</h2><p>No one can reach ${escapeHtml(email)} or what it added any more.</p>`;
  if (step === 'absent')
    return `<h2>There is no such account</h2>
      <p>This server has no account for ${escapeHtml(email)}. If you have just asked to remove it, that went through.
      Otherwise, you may have signed up with another address.</p>
      <a href="/support">Start again</a>`;

  if (step === 'email')
    return `<h2>Delete your account</h2>
      <p>Your account, and every tap, message, status, memory and photo that you added, go at once and for good.
      Your partner can read their own entries for ${PAST_SPACE_DAYS} days. You don't need the app for this.</p>
      <form method="post" action="/support/code">
        ${field('E-mail', 'email', email, 'inputmode="email" autocomplete="email" autocapitalize="none"')}
        ${alert}<button>Send me a code</button>
      </form>`;

  const where = codesGoToTerminal ? "is printed in the server's terminal" : 'is on its way by e-mail';
  return `<h2>Confirm the deletion</h2>
    <p>A code for ${escapeHtml(email)} ${where}. This can't be undone.</p>
    <form method="post" action="/support/delete">
      <input type="hidden" name="email" value="${escapeHtml(email)}">
      ${field('Code', 'code', code, 'inputmode="numeric" autocomplete="one-time-code"')}
      ${field('Type DELETE to confirm', 'confirmation', confirmation, 'autocomplete="off" autocapitalize="characters"')}
      ${alert}<button class="danger">Delete my account</button>
    </form>
    <a href="/support">Start again</a>`;
}

export function renderSupportPage(page: SupportPage): string {
  return renderPage('Support', [
    deletionStep(page),
    `<h2>Who can see your space</h2>
    <p>In the app, only you and your partner. What you write and upload is stored encrypted, but the person who runs
    this server holds the key to it. Nothing goes to advertisers.</p>`,
    `<h2>Something else?</h2>
    <p>To reset a password, sign in with an e-mailed code. If you lost a phone, sign it out in Settings.
    For anything more, ask the person who runs this server.</p>
    <a href="/">Open the app</a>`,
  ]);
}
