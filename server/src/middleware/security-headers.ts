import type { RequestHandler } from 'express';
import helmet from 'helmet';

import type { Settings } from '../lib/hosting/settings';

export function securityHeaders({ sentryDsn }: Settings): RequestHandler[] {
  const self = "'self'";
  return [
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'none'"],
          scriptSrc: [self],
          workerSrc: [self],
          // react-native-web writes its styles at run time.
          styleSrc: [self, "'unsafe-inline'"],
          imgSrc: [self, 'blob:', 'data:'],
          mediaSrc: [self],
          fontSrc: [self],
          manifestSrc: [self],
          connectSrc: [self, 'blob:', 'data:', ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
          formAction: [self],
          baseUri: ["'none'"],
          frameAncestors: ["'none'"],
        },
      },
      strictTransportSecurity: { includeSubDomains: false },
    }),
    // Private unless a handler says otherwise, as the web app's files do.
    (_request, response, next) => {
      response.set('Cache-Control', 'no-store');
      next();
    },
  ];
}
