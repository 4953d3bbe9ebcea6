/** Builds the parts named, or else whichever of `server` and `web` is missing or out of date. */
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ENGINES, migrationsDir, schemaFile } from './database-schema';
import { buildServer } from './server-bundle';
import { webBundler } from './web/bundler';
import { compressFiles } from './web/compress';
import { iconNamesIn, writeIconFont } from './web/icon-font';

const distDir = path.resolve(process.env.DIST_DIR ?? 'dist');
const SHARED_INPUTS = ['contract', 'package.json', 'package-lock.json', 'scripts/build.ts'];
const APP_FOLDERS = ['app', 'components', 'hooks', 'store', 'services', 'constants'];

function filesUnder(entry: string): string[] {
  if (!existsSync(entry)) return [];
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry)
    .filter((name) => name !== 'node_modules' && name !== 'generated' && !name.includes('.test.'))
    .sort()
    .flatMap((name) => filesUnder(path.join(entry, name)));
}

async function buildWeb(): Promise<void> {
  const webDir = path.join(distDir, 'web');
  await writeIconFont(APP_FOLDERS.flatMap(filesUnder).flatMap((file) => iconNamesIn(readFileSync(file, 'utf8'))));
  const bundler = await webBundler({ mode: 'production', output: { distPath: { root: webDir }, cleanDistPath: true } });
  await bundler.build();
  // Workbox takes seconds to load, which a build of the server alone is spared.
  const { writeServiceWorker } = await import('./web/service-worker');
  await writeServiceWorker(webDir);
  await compressFiles(webDir);
}

const PARTS = {
  server: {
    build: () => buildServer(distDir),
    inputs: ['server/src', 'scripts/server-bundle.ts', schemaFile('sqlite'), ...ENGINES.map(migrationsDir)],
  },
  web: {
    build: buildWeb,
    inputs: ['index.web.ts', ...APP_FOLDERS, 'assets', 'public', 'scripts/web'],
  },
};

async function buildParts(named: string[]): Promise<void> {
  for (const [name, { build, inputs }] of Object.entries(PARTS)) {
    const hash = createHash('sha256');
    for (const file of [...SHARED_INPUTS, ...inputs].flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
    const fingerprint = hash.digest('hex');
    const stampFile = path.join(distDir, name, '.built-from');
    const upToDate = existsSync(stampFile) && readFileSync(stampFile, 'utf8') === fingerprint;
    if (named.length > 0 ? !named.includes(name) : upToDate) continue;

    // Progress goes to standard error, which leaves the output of `npm pack` to name the package alone.
    console.error(`Building the ${name === 'web' ? 'web app' : name}…`);
    await build();
    writeFileSync(stampFile, fingerprint);
  }
}

void buildParts(process.argv.slice(2));
