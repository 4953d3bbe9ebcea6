import { pino } from 'pino';

type ErrorSummary = { type: string; code?: unknown; stack?: string[] };

/** An error's message can quote an address or a body, so only its kind and place are logged. */
function summarise(error: Error & { code?: unknown; cause?: { originalCode?: unknown } }): ErrorSummary {
  return {
    type: error.name,
    code: error.cause?.originalCode ?? error.code,
    stack: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .slice(1, 6)
      .map((line) => line.trim()),
  };
}

export const log = pino({ base: null, timestamp: pino.stdTimeFunctions.isoTime, serializers: { error: summarise } });
