import { PAST_SPACE_DAYS } from '@couples/contract/limits';
import escapeHtml from 'escape-html';

export type SupportStep = 'email' | 'confirm' | 'deleted';

type SupportPage = {
  step: SupportStep;
  email: string;
  code: string;
  confirmation: string;
  codesGoToTerminal: boolean;
  error?: string;
};

const STYLE = `
  :root { color-scheme: light dark; --page: #FFF5F9; --card: #FFFFFF; --ink: #2B3140; --quiet: #5D6472;
    --blue: #2F6FA8; --danger: #B3364A; --line: #E6DDE6 }
  @media (prefers-color-scheme: dark) { :root { --page: #17151D; --card: #23212C; --ink: #F3EEF4; --quiet: #B0ABBA;
    --blue: #8FC0EC; --danger: #FF97A5; --line: #3A3745 } }
  * { box-sizing: border-box }
  body { margin: 0; padding: 24px 16px; background: var(--page); color: var(--ink);
    font: 1rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere }
  main { max-width: 420px; margin: auto }
  section { margin-top: 12px; padding: 20px; background: var(--card); border: 1px solid var(--line); border-radius: 22px }
  h1 { margin: 0 4px; font-size: 1.5rem } h2 { margin: 0; font-size: 1.25rem }
  p { margin: 8px 0 0; color: var(--quiet) } h1 + p { margin: 0 4px 16px }
  label { display: block; margin-top: 16px; font-weight: 600 }
  input, button { width: 100%; min-height: 48px; margin-top: 6px; padding: 0 14px; border-radius: 14px; font: inherit }
  input { border: 1px solid var(--quiet); background: var(--page); color: inherit; font-weight: 400 }
  button { margin-top: 16px; border: 0; background: var(--blue); color: var(--card); font-weight: 700; cursor: pointer }
  button.danger { background: var(--danger) } [role=alert] { color: var(--danger) }
  a { display: inline-block; padding: 12px 0; color: var(--blue) }`;

function field(label: string, name: string, value: string, attributes: string): string {
  return `<label>${label}<input name="${name}" value="${escapeHtml(value)}" ${attributes} required></label>`;
}

function deletionStep({ step, email, code, confirmation, codesGoToTerminal, error }: SupportPage): string {
  const alert = error ? `<p role="alert">${escapeHtml(error)}</p>` : '';
  if (step === 'deleted')
    return `<h2>Your account is deleted</h2><p>Nothing of ${escapeHtml(email)} is left on this server.</p>`;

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

/** Plain forms with no script, so that it works on any phone or borrowed computer. */
export function renderSupportPage(page: SupportPage): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Support · Couples Private Connection</title><style>${STYLE}</style>
</head>
<body><main>
  <h1>Support</h1><p>Couples Private Connection</p>
  <section>${deletionStep(page)}</section>
  <section>
    <h2>Who can see your space</h2>
    <p>In the app, only you and your partner. What you write and upload is stored encrypted, but the person who runs
    this server holds the key to it. Nothing goes to advertisers.</p>
  </section>
  <section>
    <h2>Something else?</h2>
    <p>To reset a password, sign in with an e-mailed code. If you lost a phone, sign it out in Settings.
    For anything more, ask the person who runs this server.</p>
    <a href="/">Open the app</a>
  </section>
</main></body>
</html>`;
}
