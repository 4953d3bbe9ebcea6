import { listDevices, signOutDevice, signOutOtherDevices } from '../lib/accounts/sessions';
import { signInWithCode, signInWithPassword } from '../lib/accounts/sign-in';
import { sendCode } from '../lib/accounts/sign-in-codes';
import { networkOf } from '../middleware/caller';
import type { Handlers } from './route';

export const authRoutes = {
  'POST /auth/request-code': ({ resources, request, body }) =>
    sendCode(resources, { ...body, purpose: 'sign-in' }, networkOf(resources, request)),
  'POST /auth/verify-code': ({ resources, request, body }) =>
    signInWithCode(resources, body, networkOf(resources, request)),
  'POST /auth/password': ({ resources, request, body }) =>
    signInWithPassword(resources, body, networkOf(resources, request)),
  'POST /auth/signout': ({ resources, userId, sessionId }) => signOutDevice(resources, userId, sessionId),

  'GET /devices': async (call) => ({ items: await listDevices(call.resources, call) }),
  'DELETE /devices': (call) => signOutOtherDevices(call.resources, call),
  'DELETE /devices/:id': ({ resources, userId, id }) => signOutDevice(resources, userId, id),
} satisfies Partial<Handlers>;
