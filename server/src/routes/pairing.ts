import { joinSchema } from '@couples/contract/requests';

import { createPairingCode, currentPairingCode } from '../lib/pairing/codes';
import { joinWithCode, unpair } from '../lib/pairing/pairing';
import { loadMe } from '../lib/space/overview';
import { networkOf } from '../middleware/caller';
import { userRoute, type Route } from './route';

export const pairingRoutes: Route[] = [
  userRoute('get', '/pairing/code', ({ resources, userId }) => currentPairingCode(resources, userId)),
  userRoute('post', '/pairing/code', ({ resources, userId }) => createPairingCode(resources, userId)),
  userRoute('post', '/pairing/join', async ({ resources, userId, request }) => {
    await joinWithCode(resources, userId, joinSchema.parse(request.body).code, networkOf(resources, request));
    return loadMe(resources, userId);
  }),
  userRoute('post', '/unpair', async ({ resources, userId }) => {
    await unpair(resources, userId);
    return loadMe(resources, userId);
  }),
];
