import { turnMailOff, userOfOptOutId } from '../lib/mail/opt-out';
import { renderPage } from './page';
import type { Exchange, Handlers } from './route';

const TITLE = 'Mail alerts';
const ASK = `<h2>Turn them off?</h2>
  <p>You will get no more mail when something is waiting for you, or about your streak. Sign-in codes still come.</p>
  <form method="post"><button>Turn off mail alerts</button></form>`;
const DONE = `<h2>Mail alerts are off</h2>
  <p>You can turn them on again in the app's Settings.</p><a href="/">Open the app</a>`;
const BROKEN = `<h2>This link doesn't work</h2>
  <p>Check that all of it was copied, or turn mail alerts off in the app's Settings.</p><a href="/">Open the app</a>`;

function showPage({ response }: Exchange, section: string | undefined): void {
  response.status(section ? 200 : 404).send(renderPage(TITLE, [section ?? BROKEN]));
}

export const mailRoutes = {
  // Mail scanners follow links, so this one only asks.
  'GET /mail/off/:id': (call) => showPage(call, userOfOptOutId(call.resources.keys, call.id) && ASK),
  'POST /mail/off/:id': async (call) => {
    const userId = userOfOptOutId(call.resources.keys, call.id);
    if (userId) await turnMailOff(call.resources, userId);
    showPage(call, userId && DONE);
  },
} satisfies Partial<Handlers>;
