import type { Me } from '@/contract/records';

import type { Database, Table } from './database';
import type { Kept } from './kept';

/** Shelves that a dead token leaves alone, so that the same user's next sign-in carries on where it stopped. */
const LASTING_SHELVES = ['outbox', 'marks', 'heard-taps', 'heard-messages'] as const;
const READABLE_SHELVES = ['account', 'cache'] as const;

export type Shelf = (typeof LASTING_SHELVES | typeof READABLE_SHELVES)[number];
export type SavedAccount = { me: Me; clockOffset: number; signedInAt: string };

type Settings = { owner: string; serverUrl: string; askedForNotifications: boolean };

/** Whose the stored data is: one user in one couple. */
export function ownerOf({ user, couple }: Me): string {
  return `${user.id}/${couple?.id ?? ''}`;
}

async function read<Value>(table: Table, shelf: Shelf | 'device', key: string): Promise<Value | undefined> {
  const text = await table.get(shelf, key);
  return text === undefined ? undefined : JSON.parse(text);
}

async function empty(table: Table, shelves: readonly Shelf[]): Promise<void> {
  for (const shelf of shelves) await table.trim(shelf, 0);
}

async function changeOwner(table: Table, owner: string | null): Promise<void> {
  if ((await read(table, 'device', 'owner')) === owner) return;
  await empty(table, [...LASTING_SHELVES, ...READABLE_SHELVES]);
  await table.put('device', 'owner', JSON.stringify(owner));
}

/** One owner's shelves. Once the device has passed to another, reads find nothing and writes do nothing. */
export class Shelves {
  constructor(
    private readonly database: Database,
    private readonly owner: string,
  ) {}

  get<Value>(shelf: Shelf, key: string): Promise<Value | undefined> {
    return this.whileOwned((table) => read<Value>(table, shelf, key));
  }

  async list<Value>(shelf: Shelf): Promise<Value[]> {
    const texts = await this.whileOwned((table) => table.list(shelf));
    return texts?.map((text) => JSON.parse(text)) ?? [];
  }

  put(shelf: Shelf, key: string, value: unknown): Promise<void> {
    return this.whileOwned(async (table) => {
      const signedOut = READABLE_SHELVES.some((name) => name === shelf) && !(await table.get('account', 'saved'));
      if (!signedOut) await table.put(shelf, key, JSON.stringify(value));
    });
  }

  remove(shelf: Shelf, key: string): Promise<void> {
    return this.whileOwned((table) => table.remove(shelf, key));
  }

  trim(shelf: Shelf, keep: number): Promise<void> {
    return this.whileOwned((table) => table.trim(shelf, keep));
  }

  saveAccount(account: SavedAccount): Promise<void> {
    return this.put('account', 'saved', account);
  }

  /** Raises each key's number to `level` and gives what it was, 0 at first. Of two tabs that race, one gets the 0. */
  async raise(shelf: Shelf, keys: string[], level: number): Promise<number[]> {
    const before = await this.whileOwned(async (table) => {
      const levels: number[] = [];
      for (const key of keys) {
        const stored = (await read<number>(table, shelf, key)) ?? 0;
        if (stored < level) await table.put(shelf, key, JSON.stringify(level));
        levels.push(stored);
      }
      return levels;
    });
    return before ?? keys.map(() => level);
  }

  private whileOwned<Result>(work: (table: Table) => Promise<Result>): Promise<Result | undefined> {
    return this.database.transaction(async (table) =>
      (await read(table, 'device', 'owner')) === this.owner ? work(table) : undefined,
    );
  }
}

/** All that the app keeps on the device but its secrets. It holds one owner's data at a time. */
export class DeviceStorage {
  constructor(private readonly database: Database) {}

  read<Value>({ name }: Kept<Value, 'device'>): Promise<Value | undefined> {
    return this.database.transaction((table) => read(table, 'device', name));
  }

  write<Value>({ name }: Kept<Value, 'device'>, value: NoInfer<Value> | undefined): Promise<void> {
    return this.database.transaction((table) =>
      value === undefined ? table.remove('device', name) : table.put('device', name, JSON.stringify(value)),
    );
  }

  readSetting<Name extends keyof Settings>(name: Name): Promise<Settings[Name] | undefined> {
    return this.database.transaction((table) => read(table, 'device', name));
  }

  writeSetting<Name extends Exclude<keyof Settings, 'owner'>>(name: Name, value: Settings[Name]): Promise<void> {
    return this.database.transaction((table) => table.put('device', name, JSON.stringify(value)));
  }

  readAccount(): Promise<SavedAccount | undefined> {
    return this.database.transaction((table) => read(table, 'account', 'saved'));
  }

  shelvesOf(owner: string): Shelves {
    return new Shelves(this.database, owner);
  }

  /**
   * Saves the account and erases any other owner's data. With `from`, only if that owner is still signed in here:
   * a tab that lags behind must not take the device back.
   */
  handTo(account: SavedAccount, from?: string): Promise<void> {
    return this.database.transaction(async (table) => {
      const saved = await read<SavedAccount>(table, 'account', 'saved');
      if (from && (!saved || ownerOf(saved.me) !== from)) return;
      await changeOwner(table, ownerOf(account.me));
      await table.put('account', 'saved', JSON.stringify(account));
    });
  }

  eraseReadable(): Promise<void> {
    return this.database.transaction((table) => empty(table, READABLE_SHELVES));
  }

  eraseAll(): Promise<void> {
    return this.database.transaction((table) => changeOwner(table, null));
  }
}
