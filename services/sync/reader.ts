import { type Day, addDays, startOfDay } from '@/contract/days';
import type { TimelineEvent } from '@/contract/records';
import type { PhotoSize } from '@/contract/requests';

import { type EntryOf, type Viewer, layOver, toEntry } from './entry';
import type { EntryScope, Gateway, MonthScope, Page } from './gateway';
import { PROGRESS, type Progress } from './progress';
import { UNREACHABLE } from '../api/problem';
import { EVERYTHING } from '../storage/database';
import { type DayMark, aroundMonth } from '../storage/days';
import type { OwnerStorage } from '../storage/device-storage';
import { type Members, findMemory, isPhotoHeld, placeOf, readDayMarks, readEvents } from '../storage/entries';
import { readValue } from '../storage/kept';
import { readOutbox } from '../storage/outbox-table';
import { isQueuedPhoto, keepThumbnail, readPhoto } from '../storage/photos';

export type ReaderPorts = Members & Viewer & { storage: OwnerStorage; gateway: Gateway; onError(error: unknown): void };

/** The place below which a scope's entries lie. */
export function topOf({ to, before }: EntryScope, timeZone: string): string {
  const ends = [before && placeOf(before), to && new Date(startOfDay(addDays(to, 1), timeZone)).toISOString()];
  return ends.filter(Boolean).sort()[0] ?? EVERYTHING.below;
}

/** The place from which on the device lacks nothing. Before its first connection it shows what an earlier release kept. */
function heldFrom(progress: Progress | undefined): string {
  if (!progress || progress.filled) return EVERYTHING.from;
  return progress.filledTo ? placeOf(progress.filledTo) : EVERYTHING.below;
}

/** Reads the current space from the device, and from the server whatever the fill has yet to bring. */
export class Reader {
  constructor(private readonly ports: ReaderPorts) {}

  async page(scope: EntryScope, limit: number, timeZone: string): Promise<Page> {
    const { ports } = this;
    const page = await ports.storage.transaction(async (tables) => {
      const progress = await readValue(tables, PROGRESS);
      const places = { from: heldFrom(progress), below: topOf(scope, timeZone) };
      const events = await readEvents(tables, ports, { type: scope.type, places, limit: limit + 1 });
      return { events: events.slice(0, limit), more: events.length > limit || !progress?.filled };
    });
    return page && (page.events.length > 0 || !page.more) ? page : ports.gateway.fetchPage(scope, limit);
  }

  async dayMarks(scope: MonthScope, timeZone: string): Promise<Map<Day, DayMark>> {
    const { ports } = this;
    const query = { ...scope, userId: ports.userId, partnerId: ports.partnerId, timeZone };
    const marks = await ports.storage.transaction(async (tables) => {
      const progress = await readValue(tables, PROGRESS);
      return progress && heldFrom(progress) < aroundMonth(scope.month).from ? readDayMarks(tables, query) : undefined;
    });
    return marks ?? ports.gateway.fetchDayMarks(scope);
  }

  /** The outbox is read in the same transaction, so that a memory is never missed on its way from there to the entries. */
  async memory(id: string): Promise<EntryOf<'memory'> | undefined> {
    const { storage, gateway } = this.ports;
    const [stored, writes = [], progress] =
      (await storage.transaction((tables) =>
        Promise.all([findMemory(tables, id), readOutbox(tables), readValue(tables, PROGRESS)]),
      )) ?? [];
    const findAmong = (events: TimelineEvent[]): EntryOf<'memory'> | undefined =>
      layOver(events.map(toEntry), writes, this.ports).find(
        (entry): entry is EntryOf<'memory'> =>
          entry.type === 'memory' && [entry.id, entry.memory.clientId].includes(id),
      );
    let page: Page = { events: stored ? [stored] : [], more: !stored && !progress?.filled };
    while (page.more && !findAmong(page.events))
      page = await gateway.fetchPage({ type: 'memory', before: page.events.at(-1) });
    return findAmong(page.events);
  }

  async photo(id: string, size: PhotoSize, signal: AbortSignal): Promise<string> {
    const { storage, gateway, onError } = this.ports;
    if (size === 'full' && !isQueuedPhoto(id)) return gateway.fetchPhoto(id, size, signal);
    const stored = await storage.transaction((tables) => readPhoto(tables, id));
    if (stored) return stored;
    if (isQueuedPhoto(id)) throw UNREACHABLE;
    const dataUri = await gateway.fetchPhoto(id, size, signal);
    // Never that of a past space, nor of a memory that was removed meanwhile.
    storage
      .transaction(async (tables) => (await isPhotoHeld(tables, id)) && keepThumbnail(tables, id, dataUri))
      .catch(onError);
    return dataUri;
  }
}
