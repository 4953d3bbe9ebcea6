import { APP_PAGE, NAMED_BY_CONTENT } from '@couples/contract/pages';
import type { RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';

/** Serves the web build, which is compressed ahead of time. Invitations and screens all open its one page. */
export function webApp(webDir: string): RequestHandler[] {
  return [
    (request, _response, next) => {
      if (APP_PAGE.test(request.path)) request.url = '/index.html';
      next();
    },
    expressStaticGzip(webDir, {
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: {
        setHeaders: (response, file) =>
          response.setHeader('Cache-Control', NAMED_BY_CONTENT.test(file) ? 'max-age=31536000, immutable' : 'no-cache'),
      },
    }),
  ];
}
