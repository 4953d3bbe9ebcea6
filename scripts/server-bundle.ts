import { cpSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { buildSync, type BuildOptions } from 'esbuild';

import { dependencies } from '../package.json';
import { ENGINES, generateClients, migrationsDir } from './database-schema';

/** Everything that the bundle needs before and beside it. */
export function prepareServerFolders(distDir: string): void {
  generateClients();
  for (const folder of ['server', 'migrations']) rmSync(path.join(distDir, folder), { recursive: true, force: true });
  for (const engine of ENGINES)
    cpSync(migrationsDir(engine), path.join(distDir, 'migrations', engine), { recursive: true });
  mkdirSync(path.join(distDir, 'web'), { recursive: true });
}

export function serverBundleOptions(distDir: string): BuildOptions {
  return {
    entryPoints: ['server/src/cli.ts', 'server/src/*-thread.ts'],
    outdir: path.join(distDir, 'server'),
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Native code and the MySQL driver stay dependencies of the package; all else is bundled. That includes Prisma's
    // SQLite adapter, which as a dependency would bring a better-sqlite3 too old to compile on Node 26.
    external: Object.keys(dependencies),
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'error',
  };
}

export function buildServer(distDir: string): void {
  prepareServerFolders(distDir);
  buildSync(serverBundleOptions(distDir));
}
