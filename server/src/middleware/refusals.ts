import type { RefusalBody } from '@couples/contract/replies';
import type { NextFunction, Request, Response } from 'express';
import { ZodError } from 'zod';

import { log } from '../lib/log';
import { Refusal } from '../lib/refusal';

function fromZod({ issues: [issue] }: ZodError): Refusal {
  const field = issue?.path.join('.') || undefined;
  const message = issue?.message ?? 'Invalid input';
  // The contract's own messages name their field; zod's stock ones don't.
  const named = field && /^(Invalid|Too )/.test(message) ? `${field}: ${message}` : message;
  return new Refusal('invalid', named, { field });
}

/** What to tell the caller about any error. Those that are the server's own fault are logged. */
export function toRefusal(error: unknown, request: Request): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ZodError) return fromZod(error);

  const { status } = Object(error) as { status?: number };
  if (status === 413) return new Refusal('too_large', 'That request is too large');
  if (status && status < 500) return new Refusal('invalid', "That request isn't well formed");

  const route = (request.route as { path?: string } | undefined)?.path;
  log.error({ error, method: request.method, route }, 'A request failed');
  return new Refusal('unavailable', "The server couldn't do that just now. Try again.");
}

export function applyStatus(response: Response, { status, detail }: Refusal): Response {
  if (detail.retryAfterMs) response.set('Retry-After', String(Math.ceil(detail.retryAfterMs / 1000)));
  return response.status(status);
}

export function sendRefusal(error: unknown, request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) return next(error);
  const refusal = toRefusal(error, request);
  const body: RefusalBody = { code: refusal.code, message: refusal.message, field: refusal.detail.field };
  applyStatus(response, refusal).json(body);
}
