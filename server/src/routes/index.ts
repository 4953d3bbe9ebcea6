import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { mailRoutes } from './mail';
import { pairingRoutes } from './pairing';
import { photoRoutes } from './photos';
import { serverInfoRoutes } from './server-info';
import { spaceRoutes } from './space';
import { statsRoutes } from './stats';
import { supportRoutes } from './support';
import type { Handlers } from './route';

export const HANDLERS: Partial<Handlers> = {
  ...accountRoutes,
  ...authRoutes,
  ...mailRoutes,
  ...pairingRoutes,
  ...photoRoutes,
  ...serverInfoRoutes,
  ...spaceRoutes,
  ...statsRoutes,
  ...supportRoutes,
};
