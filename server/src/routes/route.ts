import type { Request, Response } from 'express';

import type { Caller } from '../lib/accounts/sessions';
import type { Resources } from '../lib/resources';
import { requireCaller } from '../middleware/caller';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
export type Call = { resources: Resources; request: Request<{ id: string }>; response: Response };

/** A handler's result is sent as JSON, or as 204 when it has none, unless it has replied itself. */
export type Route = { method: Method; path: string; handle: (call: Call) => unknown };

export function openRoute(method: Method, path: string, handle: Route['handle']): Route {
  return { method, path, handle };
}

export function userRoute(method: Method, path: string, handle: (call: Call & Caller) => unknown): Route {
  return openRoute(method, path, async (call) =>
    handle({ ...call, ...(await requireCaller(call.resources, call.request)) }),
  );
}
