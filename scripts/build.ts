/** Builds the parts named, or else whichever of `server` and `web` is missing or out of date. */
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { dependencies } from '../package.json';
import { ENGINES, generateClients, migrationsDir, schemaFile } from './database-schema';
import { compressFiles } from './web/compress';

const distDir = path.resolve(process.env.DIST_DIR ?? 'dist');
const SHARED_INPUTS = ['contract', 'package.json', 'package-lock.json', 'scripts/build.ts'];

function filesUnder(entry: string): string[] {
  if (!existsSync(entry)) return [];
  if (!statSync(entry).isDirectory()) return [entry];
  return readdirSync(entry)
    .filter((name) => name !== 'node_modules' && name !== 'generated' && !name.includes('.test.'))
    .sort()
    .flatMap((name) => filesUnder(path.join(entry, name)));
}

function buildServer(): void {
  generateClients();
  for (const folder of ['server', 'migrations']) rmSync(path.join(distDir, folder), { recursive: true, force: true });
  buildSync({
    entryPoints: ['server/src/cli.ts', 'server/src/tap-thread.ts'],
    outdir: path.join(distDir, 'server'),
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // What has native code stays a dependency of the package; all else is bundled.
    external: Object.keys(dependencies),
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'error',
  });
  for (const engine of ENGINES)
    cpSync(migrationsDir(engine), path.join(distDir, 'migrations', engine), { recursive: true });
  mkdirSync(path.join(distDir, 'web'), { recursive: true });
}

async function buildWeb(): Promise<void> {
  const webDir = path.join(distDir, 'web');
  const expo = require.resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', webDir], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', process.stderr, process.stderr],
  });
  await compressFiles(webDir);
}

const PARTS = {
  server: { build: buildServer, inputs: ['server/src', schemaFile('sqlite'), ...ENGINES.map(migrationsDir)] },
  web: {
    build: buildWeb,
    inputs: [
      'index.ts',
      'app.config.ts',
      'babel.config.js',
      'app',
      'components',
      'hooks',
      'store',
      'services',
      'constants',
      'assets',
      'public',
      'scripts/web',
    ],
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
