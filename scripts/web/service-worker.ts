import path from 'node:path';

import { APP_PAGE, NAMED_BY_CONTENT } from '@couples/contract/pages';
import { generateSW } from 'workbox-build';

/** The worker answers only for the files listed here. It has no other cache, so no reply of the API is ever stored. */
export async function writeServiceWorker(webDir: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(webDir, 'service-worker.js'),
    globDirectory: webDir,
    // No sounds: Safari asks for them in ranges, and none arrives without a network. Nor does a crash report leave.
    globPatterns: ['index.html', 'icons/192.png', 'assets/*.{js,woff2}'],
    globIgnores: ['**/sentry.*.js'],
    dontCacheBustURLsMatching: NAMED_BY_CONTENT,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [APP_PAGE],
    importScripts: ['notification-press.js'],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
