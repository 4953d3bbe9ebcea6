import { passwordSignInSchema, requestCodeSchema, verifyCodeSchema } from '@couples/contract/requests';

import { listDevices, signOutDevice, signOutOtherDevices } from '../lib/accounts/sessions';
import { signInWithCode, signInWithPassword } from '../lib/accounts/sign-in';
import { sendSignInCode } from '../lib/accounts/sign-in-codes';
import { networkOf } from '../middleware/caller';
import { openRoute, userRoute, type Route } from './route';

export const authRoutes: Route[] = [
  openRoute('post', '/auth/request-code', ({ services, request }) =>
    sendSignInCode(services, requestCodeSchema.parse(request.body).email, networkOf(services, request)),
  ),
  openRoute('post', '/auth/verify-code', ({ services, request }) =>
    signInWithCode(services, verifyCodeSchema.parse(request.body), networkOf(services, request)),
  ),
  openRoute('post', '/auth/password', ({ services, request }) =>
    signInWithPassword(services, passwordSignInSchema.parse(request.body), networkOf(services, request)),
  ),
  userRoute('post', '/auth/signout', ({ services, userId, sessionId }) => signOutDevice(services, userId, sessionId)),

  userRoute('get', '/devices', async (call) => ({ items: await listDevices(call.services, call) })),
  userRoute('delete', '/devices', (call) => signOutOtherDevices(call.services, call)),
  userRoute('delete', '/devices/:id', ({ services, userId, request }) =>
    signOutDevice(services, userId, request.params.id),
  ),
];
