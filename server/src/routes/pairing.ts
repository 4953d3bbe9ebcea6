import { joinSchema } from '@couples/contract/requests';

import { createPairingCode, currentPairingCode } from '../lib/pairing/codes';
import { joinWithCode, unpair } from '../lib/pairing/pairing';
import { loadMe } from '../lib/space/overview';
import { networkOf } from '../middleware/caller';
import { userRoute, type Route } from './route';

export const pairingRoutes: Route[] = [
  userRoute('get', '/pairing/code', ({ services, userId }) => currentPairingCode(services, userId)),
  userRoute('post', '/pairing/code', ({ services, userId }) => createPairingCode(services, userId)),
  userRoute('post', '/pairing/join', async ({ services, userId, request }) => {
    await joinWithCode(services, userId, joinSchema.parse(request.body).code, networkOf(services, request));
    return loadMe(services, userId);
  }),
  userRoute('post', '/unpair', async ({ services, userId }) => {
    await unpair(services, userId);
    return loadMe(services, userId);
  }),
];
