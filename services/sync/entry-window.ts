import { newestFirst } from '@/contract/events';
import type { TimelineEvent } from '@/contract/records';

import { type Entry, toEntry } from './entry';
import type { EntryScope, Page } from './gateway';
import { topOf } from './reader';
import type { Replica } from './replica';
import { type Problem, toProblem } from '../api/problem';
import { type StoredEntry, placeOf } from '../storage/entries';

export type WindowState = { entries: Entry[]; loaded: boolean; hasOlder: boolean; error?: Problem };

/** In entries. Taps fold into runs, so it takes more of them to fill a screen. */
export const WINDOW = { first: 40, firstWithoutTaps: 20, longestStep: 500, most: 5000 };

/** A stretch of the timeline with no gap in it, newest first, that grows downwards and follows changes. */
export class EntryWindow {
  state: WindowState = { entries: [], loaded: false, hasOlder: false };
  private onChange: () => void = () => undefined;
  private readonly top: string;
  /** The read under way, with the changes that it may not have seen. */
  private reading: { missed: StoredEntry[] } | undefined;
  private mustReload = true;

  constructor(
    private readonly scope: EntryScope,
    timeZone: string,
    private readonly readPage: (scope: EntryScope, limit: number) => Promise<Page>,
  ) {
    this.top = topOf(scope, timeZone);
  }

  /** Whether the event belongs among the entries of that state. */
  covers(event: TimelineEvent, { entries, hasOlder }: WindowState): boolean {
    const place = placeOf(event);
    const oldest = hasOlder ? entries.at(-1) : undefined;
    return (this.scope.type ?? event.type) === event.type && place < this.top && (!oldest || place >= placeOf(oldest));
  }

  /** Reads the first entries, and follows the replica's changes until the result is called. */
  open(onChange: () => void, replica: Replica | null): () => void {
    this.onChange = onChange;
    this.reload();
    const stop = replica?.listen((changed) => (changed ? this.apply(changed) : this.reload()));
    return () => stop?.();
  }

  private reload(): void {
    this.mustReload = true;
    void this.read();
  }

  readonly loadOlder = (): void => {
    if (!this.state.error) this.retry();
  };

  readonly retry = (): void => {
    const { entries, hasOlder } = this.state;
    if (!this.reading && (this.mustReload || (hasOlder && entries.length < WINDOW.most))) void this.read();
  };

  private apply(changed: StoredEntry[]): void {
    if (this.reading) this.reading.missed = this.reading.missed.concat(changed);
    if (this.state.loaded) this.set(this.with(changed, this.state));
  }

  /** The window doubles, since a long read holds up all else on the device's storage, and few people scroll far. */
  private nextLimit(): number {
    const least = (this.scope.type ?? 'tap') === 'tap' ? WINDOW.first : WINDOW.firstWithoutTaps;
    const held = Math.max(least, this.state.entries.length);
    return this.mustReload ? held : Math.min(held, WINDOW.longestStep);
  }

  private async read(): Promise<void> {
    const reading = (this.reading = { missed: [] as StoredEntry[] });
    const kept = this.mustReload ? [] : this.state.entries;
    const limit = this.nextLimit();
    try {
      const { events, more } = await this.readPage({ ...this.scope, before: kept.at(-1) ?? this.scope.before }, limit);
      if (this.reading !== reading) return;
      this.reading = undefined;
      this.mustReload = false;
      this.set(this.with(reading.missed, { entries: [...kept, ...events.map(toEntry)], loaded: true, hasOlder: more }));
    } catch (error) {
      if (this.reading !== reading) return;
      this.reading = undefined;
      this.set({ ...this.state, error: { ...toProblem(error) } });
    }
  }

  private with(changed: StoredEntry[], state: WindowState): WindowState {
    const byId = new Map(state.entries.map((entry) => [entry.id, entry]));
    for (const { key, event } of changed) {
      if (!event || !this.covers(event, state)) byId.delete(key);
      // Only a memory can change, so any other that is here already keeps its identity.
      else if (event.type === 'memory' || !byId.has(key)) byId.set(key, toEntry(event));
    }
    const entries = [...byId.values()].sort(newestFirst);
    return {
      ...state,
      entries: entries.slice(0, WINDOW.most),
      hasOlder: state.hasOlder || entries.length > WINDOW.most,
    };
  }

  private set(state: WindowState): void {
    this.state = state;
    this.onChange();
  }
}
