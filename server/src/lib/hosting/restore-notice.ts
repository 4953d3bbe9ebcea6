import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { UNUSED_SESSION_MS } from '../accounts/sessions';

type RestoreNotice = { takenAt: string; restoredAt: string };

export function restoreNoticeFile(dataDir: string): string {
  return path.join(dataDir, 'restored.json');
}

export function writeRestoreNotice(dataDir: string, takenAt: string): Promise<void> {
  const notice: RestoreNotice = { takenAt, restoredAt: new Date().toISOString() };
  return writeFile(restoreNoticeFile(dataDir), JSON.stringify(notice), { flush: true });
}

/** When the backup was taken that the data was last restored from. */
export async function restoredFrom(dataDir: string): Promise<string | null> {
  const text = await readFile(restoreNoticeFile(dataDir), 'utf8').catch(() => '');
  if (!text) return null;
  const { takenAt, restoredAt } = JSON.parse(text) as RestoreNotice;
  // After that, a device that has not been back would have had to sign in anyway.
  return Date.now() < Date.parse(restoredAt) + UNUSED_SESSION_MS ? takenAt : null;
}
