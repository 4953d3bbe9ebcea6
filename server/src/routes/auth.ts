import type { Request } from 'express';

import { listDevices, signOutDevice, signOutOtherDevices } from '../lib/accounts/sessions';
import { signInWithCode, signInWithPassword } from '../lib/accounts/sign-in';
import { sendCode } from '../lib/accounts/sign-in-codes';
import { Refusal } from '../lib/refusal';
import type { Resources } from '../lib/resources';
import { networkOf } from '../middleware/caller';
import type { Handlers } from './route';

/** A proxy may have opened a server that believes itself private, and that would mail a code to any address. */
export function requireOpenToCaller({ settings }: Resources, request: Request): void {
  if (settings.localOnly && settings.mail && request.get('x-forwarded-for'))
    throw new Refusal('unavailable', 'This server is not open to others yet: its host must set ALLOWED_EMAILS.');
}

export const authRoutes = {
  'POST /auth/request-code': ({ resources, request, body }) => {
    requireOpenToCaller(resources, request);
    return sendCode(resources, { ...body, purpose: 'sign-in' }, networkOf(resources, request));
  },
  'POST /auth/verify-code': ({ resources, request, body }) =>
    signInWithCode(resources, body, networkOf(resources, request)),
  'POST /auth/password': ({ resources, request, body }) =>
    signInWithPassword(resources, body, networkOf(resources, request)),
  'POST /auth/signout': ({ resources, userId, sessionId }) => signOutDevice(resources, userId, sessionId),

  'GET /devices': async (call) => ({ items: await listDevices(call.resources, call) }),
  'DELETE /devices': (call) => signOutOtherDevices(call.resources, call),
  'DELETE /devices/:id': ({ resources, userId, id }) => signOutDevice(resources, userId, id),
} satisfies Partial<Handlers>;
