import { randomBytes, randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** More than a tap's transaction writes. */
const PROBE_BYTES = 128 * 1024;

let underWay: Promise<void> | undefined;

async function writeProbe(dataDir: string): Promise<void> {
  const file = path.join(dataDir, `.probe-${randomUUID()}`);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await writeFile(file, randomBytes(PROBE_BYTES)).finally(() => rm(file, { force: true }));
}

/** Fails where a write would: a full disk, a quota, a read-only mount. Those who ask together share one probe. */
export function probeDisk(dataDir: string): Promise<void> {
  return (underWay ??= writeProbe(dataDir).finally(() => (underWay = undefined)));
}
