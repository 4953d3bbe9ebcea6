import { existsSync } from 'node:fs';
import path from 'node:path';

/** CHROMIUM_PATH, else the system's Chromium, else undefined for Playwright's own. */
export function findChromium(): string | undefined {
  const candidates = (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, 'chromium'));
  return process.env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
}
