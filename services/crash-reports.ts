import type { ErrorEvent, StackFrame } from '@sentry/react-native';

import type { RouteName } from '@/contract/routes';

type Sentry = typeof import('./sentry');

/** What catches unhandled errors and makes their stacks readable. The others collect context, which we don't send. */
const INTEGRATIONS = ['ReactNativeErrorHandlers', 'GlobalHandlers', 'Dedupe', 'RewriteFrames'];
const FAILED_CALL = 'failed_call';

let current: { dsn: string; sentry: Promise<Sentry> } | null = null;
const reportedCalls = new Set<string>();

function scrubFrame({ filename, function: name, lineno, colno }: StackFrame): StackFrame {
  return { filename: filename?.replace(/^https?:\/\/[^/]*|[?#].*$/g, ''), function: name, lineno, colno };
}

/** Builds the event anew from what is known to be harmless. An error's message is not: it can quote anything. */
function scrub(event: ErrorEvent): ErrorEvent {
  const failedCall = event.tags?.[FAILED_CALL];
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    message: typeof failedCall === 'string' ? failedCall : undefined,
    exception: event.exception && {
      values: event.exception.values?.map(({ type, mechanism, stacktrace }) => ({
        type,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        stacktrace: { frames: stacktrace?.frames?.map(scrubFrame) },
      })),
    },
  };
}

async function loadSentry(dsn: string, release: string): Promise<Sentry> {
  // By this name the service worker leaves it out.
  const sentry = await import(/* webpackChunkName: 'sentry' */ './sentry');
  sentry.init({
    dsn,
    release,
    // Native events would bypass beforeSend.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    attachStacktrace: false,
    maxBreadcrumbs: 0,
    integrations: (defaults) => defaults.filter(({ name }) => INTEGRATIONS.includes(name)),
    beforeSend: scrub,
  });
  return sentry;
}

/** Sentry is large, so it is loaded only when the server names a DSN. */
export async function setCrashReports(dsn: string | null, release: string): Promise<void> {
  if (dsn === (current?.dsn ?? null)) return;
  const previous = current;
  const closed = previous?.sentry.then((sentry) => sentry.close());
  current = dsn ? { dsn, sentry: Promise.resolve(closed).then(() => loadSentry(dsn, release)) } : null;
  reportedCalls.clear();
  await Promise.all([closed, current?.sentry]);
}

function withSentry(use: (sentry: Sentry) => void): void {
  current?.sentry.then(use, () => undefined);
}

/** For a failure that the app carries on after. */
export function reportError(error: unknown): void {
  if (process.env.NODE_ENV !== 'production') console.warn(error);
  withSentry((sentry) => sentry.captureException(error));
}

/** Once a run for each route and outcome: a train ride fails the same call many times. */
export function reportFailedCall(route: RouteName, status: number | undefined): void {
  const summary = `${route} failed: ${status ?? 'no answer'}`;
  if (!current || reportedCalls.has(summary)) return;
  reportedCalls.add(summary);
  withSentry((sentry) => sentry.captureMessage(summary, { level: 'warning', tags: { [FAILED_CALL]: summary } }));
}
