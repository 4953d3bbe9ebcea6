import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { exportRoutes } from './export';
import { mailRoutes } from './mail';
import { pairingRoutes } from './pairing';
import { photoRoutes } from './photos';
import { serverInfoRoutes } from './server-info';
import { spaceRoutes } from './space';
import { statsRoutes } from './stats';
import { supportRoutes } from './support';
import type { Handlers } from './route';

export const HANDLERS: Handlers = {
  ...accountRoutes,
  ...authRoutes,
  ...exportRoutes,
  ...mailRoutes,
  ...pairingRoutes,
  ...photoRoutes,
  ...serverInfoRoutes,
  ...spaceRoutes,
  ...statsRoutes,
  ...supportRoutes,
};
