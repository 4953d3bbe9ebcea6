import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { pairingRoutes } from './pairing';
import type { Route } from './route';
import { serverInfoRoutes } from './server-info';
import { spaceRoutes } from './space';
import { supportRoutes } from './support';

export const ROUTES: Route[] = [
  ...serverInfoRoutes,
  ...authRoutes,
  ...accountRoutes,
  ...pairingRoutes,
  ...spaceRoutes,
  ...supportRoutes,
];
