import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DAY_MS } from '@couples/contract/days';

type RestoreNotice = { takenAt: string; restoredAt: string };

/** By then a device that has not been back would have had to sign in anyway. */
const SHOWN_FOR_MS = 180 * DAY_MS;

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
  return Date.now() < Date.parse(restoredAt) + SHOWN_FOR_MS ? takenAt : null;
}
