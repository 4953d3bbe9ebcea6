import type { RequestHandler } from 'express';
import expressStaticGzip from 'express-static-gzip';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build, which is compressed ahead of time. An invitation link opens the same page. */
export function webApp(webDir: string): RequestHandler[] {
  return [
    (request, _response, next) => {
      if (/^\/join\/?$/.test(request.path)) request.url = '/';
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
