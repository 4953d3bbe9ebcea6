import { dayOf, type Month } from '@couples/contract/days';
import type { TimelineEvent } from '@couples/contract/records';
import escapeHtml from 'escape-html';

import { EntryRenderer, dayInWords, typed, type Story } from './story-entries';

/** Pages count from 0. */
type Paging = { page: number; pageCount: number; pageOfMonth: Map<Month, number> };

const STYLE = `
  html { color-scheme: light dark; --paper: #FFF5F9; --sheet: #FFFFFF; --text: #2B3140; --aside: #545B69;
    --link: #2F6FA8; --edge: #EBE1E8; --you: #DFEBF8; --partner: #FBE1EA; --gold: #FFF1DC; --heart: #B03E66 }
  @media screen and (prefers-color-scheme: dark) { html { --paper: #17151D; --sheet: #23212C; --text: #F3EEF4;
    --aside: #BDB8C6; --link: #8FC0EC; --edge: #363241; --you: #25364A; --partner: #462A38; --gold: #40311F;
    --heart: #F29BBA } }
  body { max-width: 560px; margin: auto; padding: 16px; background: var(--paper); color: var(--text);
    font: 1rem/1.4 system-ui, sans-serif; overflow-wrap: anywhere }
  header, footer, h2, h3 { text-align: center }
  header::before { content: "♥\\FE0E" / ""; display: block; margin-top: 24px; color: var(--heart); font-size: 3rem }
  h1 { margin: 0; font-size: 2rem } h2 { margin: 48px 0 0 } h4 { margin: 0 }
  h3 { margin: 20px 0 8px; font-size: .85rem } footer { margin: 40px 0 }
  h3, small, header p, footer p, .missing { color: var(--aside) }
  small { display: inline-block; font-size: .8rem } bdi { white-space: pre-wrap } a { color: var(--link) }
  ul { display: flex; flex-wrap: wrap; justify-content: space-evenly; gap: 12px; padding: 16px; list-style: none }
  li b { display: block; font-size: 1.5rem }
  nav p { margin: 0 } nav a, nav b { display: inline-block; min-width: 28px; padding: 11px 8px }
  section { content-visibility: auto; contain-intrinsic-size: auto 320px }
  ul, .tap, .status, summary, article { border: 1px solid var(--edge); border-radius: 18px; background: var(--sheet) }
  .tap, .status, .message, .milestone, summary, article { box-sizing: border-box; max-width: 85%; margin: 0 0 6px }
  .tap, .status, .message, summary { width: fit-content; padding: 10px 14px }
  .message { border-radius: 18px 18px 18px 4px; background: var(--partner) }
  .message.you { border-radius: 18px 18px 4px; background: var(--you) }
  .status { border: 1px dashed var(--aside); background: none } .you { margin-left: auto }
  summary { margin-inline: auto; cursor: pointer }
  .milestone { max-width: none; padding: 12px; border-radius: 18px; background: var(--gold); font-weight: 700;
    text-align: center }
  article { overflow: hidden } article div { padding: 12px 14px } article p { margin: 2px 0 }
  img { display: block; width: 100% } article .missing { margin: 12px 14px 0; font-style: italic }`;

const TOTALS = [
  ['tap', 'tap', 'taps'],
  ['message', 'message', 'messages'],
  ['memory', 'memory', 'memories'],
] as const;

export function pageName(page: number): string {
  return page === 0 ? 'index.html' : `page-${page + 1}.html`;
}

function renderTotals({ counts }: Story): string {
  const totals = TOTALS.map(
    ([type, one, many]) => `<li><b>${counts[type].toLocaleString('en')}</b> ${counts[type] === 1 ? one : many}</li>`,
  );
  return `<ul>${totals.join('')}</ul>`;
}

function renderContents({ page: thisPage, pageOfMonth }: Paging): string {
  if (pageOfMonth.size < 2) return '';
  const linksOfYear = new Map<string, string>();
  for (const [month, page] of pageOfMonth) {
    const year = month.slice(0, 4);
    const link = `<a href="${page === thisPage ? '' : pageName(page)}#${month}">${dayInWords(month, 'shortMonth')}</a>`;
    linksOfYear.set(year, (linksOfYear.get(year) ?? '') + link);
  }
  const years = [...linksOfYear].map(([year, links]) => `<p><b>${year}</b>${links}</p>`);
  return `<nav aria-label="Months">${years.join('')}</nav>`;
}

/** It has no script, and loads nothing but the photos beside it. */
export async function* renderPage(
  story: Story,
  paging: Paging,
  oldestFirst: AsyncIterable<TimelineEvent[]>,
): AsyncGenerator<string> {
  const { you, partner, pairedAt, downloadedAt, timeZone } = story;
  const { page, pageCount } = paging;
  const dateOf = (instant: string): string => dayInWords(dayOf(Date.parse(instant), timeZone), 'date');
  yield `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="script-src 'none'">
<meta name="viewport" content="width=device-width">
<title>${escapeHtml(`Our story: ${you.name} & ${partner.name}`)}</title>
<style>${STYLE}</style>
<header>
  <h1>${typed(you.name)} &amp; ${typed(partner.name)}</h1>
  <p>Our story, since ${dateOf(pairedAt)}${pageCount > 1 ? `<br>Page ${page + 1} of ${pageCount}` : ''}</p>
  ${renderTotals(story)}${renderContents(paging)}
</header>
<main>
`;
  const renderer = new EntryRenderer(story);
  for await (const events of oldestFirst) yield events.map((event) => renderer.add(event)).join('');
  yield `${renderer.endDay()}</main>
<footer>
  ${page + 1 < pageCount ? `<nav aria-label="Pages"><a href="${pageName(page + 1)}">Next page</a></nav>` : ''}
  <p><small>Downloaded on ${dateOf(downloadedAt)}. Times are those of ${escapeHtml(timeZone)}.
  Beside this page are the photos, and every entry as data in story.json.</small></p>
</footer>
</html>
`;
}
