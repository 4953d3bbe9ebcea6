import { listDevices, signOutDevice, signOutOtherDevices } from '../lib/accounts/sessions';
import { signInWithCode, signInWithPassword } from '../lib/accounts/sign-in';
import { sendCode } from '../lib/accounts/sign-in-codes';
import { Refusal } from '../lib/refusal';
import { networkOf } from '../middleware/caller';
import type { Handlers } from './route';

export const authRoutes = {
  'POST /auth/request-code': ({ resources, request, body }) => {
    // A proxy has opened a server that believes itself private, and its mail would let anyone register.
    const { localOnly, mail } = resources.settings;
    if (localOnly && mail && request.get('x-forwarded-for'))
      throw new Refusal('unavailable', 'This server is not open to others yet: its host must set ALLOWED_EMAILS.');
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
