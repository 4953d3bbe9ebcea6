import type { Gateway, Page } from './gateway';
import { PROGRESS, type Progress, placedIn } from './progress';
import type { Tables } from '../storage/database';
import type { OwnerStorage } from '../storage/device-storage';
import { addUnnumbered } from '../storage/entries';
import { readValue, writeValue } from '../storage/kept';

export type FillPorts = { storage: OwnerStorage; gateway: Gateway; coupleId: string; isActive(): boolean };

/** Drops the page if the fill is no longer where the page was asked for, as when another tab was quicker. */
async function storePage(tables: Tables, asked: Progress, { events, more }: Page): Promise<Progress | undefined> {
  const current = await readValue(tables, PROGRESS);
  if (!current || current.filled || current.filledTo?.id !== asked.filledTo?.id) return current;
  const last = events.at(-1);
  const progress = { ...current, filled: !more || !last, filledTo: last && { at: last.at, id: last.id } };
  await addUnnumbered(
    tables,
    events.map((event) => placedIn(current.timeZone, event)),
  );
  await writeValue(tables, PROGRESS, progress);
  return progress;
}

/** Brings the history to a new device, newest first and a page at a time, from wherever it last stopped. */
export async function fill({ storage, gateway, coupleId, isActive }: FillPorts): Promise<void> {
  let progress = await storage.read(PROGRESS);
  while (progress && !progress.filled && isActive()) {
    const asked = progress;
    const page = await gateway.fetchPage({ coupleId, before: asked.filledTo });
    if (!isActive()) return;
    progress = await storage.transaction((tables) => storePage(tables, asked, page));
  }
}
