import { createPairingCode, currentPairingCode } from '../lib/pairing/codes';
import { joinWithCode, unpair } from '../lib/pairing/pairing';
import { loadMe } from '../lib/space/overview';
import { networkOf } from '../middleware/caller';
import type { Handlers } from './route';

export const pairingRoutes = {
  'GET /pairing/code': ({ resources, userId }) => currentPairingCode(resources, userId),
  'POST /pairing/code': ({ resources, userId }) => createPairingCode(resources, userId),
  'POST /pairing/join': async ({ resources, userId, request, body }) => {
    await joinWithCode(resources, userId, body.code, networkOf(resources, request));
    return loadMe(resources, userId);
  },
  'POST /unpair': async ({ resources, userId, body }) => {
    await unpair(resources, userId, body.coupleId);
    return loadMe(resources, userId);
  },
} satisfies Partial<Handlers>;
