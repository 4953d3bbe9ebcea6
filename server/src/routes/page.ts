import escapeHtml from 'escape-html';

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

/** A page with no script, so that it works on any phone or borrowed computer. Each section is HTML. */
export function renderPage(title: string, sections: string[]): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(title)} · Couples Private Connection</title><style>${STYLE}</style>
</head>
<body><main>
  <h1>${escapeHtml(title)}</h1><p>Couples Private Connection</p>
  ${sections.map((section) => `<section>${section}</section>`).join('')}
</main></body>
</html>`;
}
