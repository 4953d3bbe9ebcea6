import { passwordSignInSchema, requestCodeSchema, verifyCodeSchema } from '@couples/contract/requests';

import { listDevices, signOutDevice, signOutOtherDevices } from '../lib/accounts/sessions';
import { signInWithCode, signInWithPassword } from '../lib/accounts/sign-in';
import { sendSignInCode } from '../lib/accounts/sign-in-codes';
import { networkOf } from '../middleware/caller';
import { openRoute, userRoute, type Route } from './route';

export const authRoutes: Route[] = [
  openRoute('post', '/auth/request-code', ({ resources, request }) =>
    sendSignInCode(resources, requestCodeSchema.parse(request.body).email, networkOf(resources, request)),
  ),
  openRoute('post', '/auth/verify-code', ({ resources, request }) =>
    signInWithCode(resources, verifyCodeSchema.parse(request.body), networkOf(resources, request)),
  ),
  openRoute('post', '/auth/password', ({ resources, request }) =>
    signInWithPassword(resources, passwordSignInSchema.parse(request.body), networkOf(resources, request)),
  ),
  userRoute('post', '/auth/signout', ({ resources, userId, sessionId }) => signOutDevice(resources, userId, sessionId)),

  userRoute('get', '/devices', async (call) => ({ items: await listDevices(call.resources, call) })),
  userRoute('delete', '/devices', (call) => signOutOtherDevices(call.resources, call)),
  userRoute('delete', '/devices/:id', ({ resources, userId, request }) =>
    signOutDevice(resources, userId, request.params.id),
  ),
];
