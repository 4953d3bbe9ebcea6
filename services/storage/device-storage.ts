import { type Me, meSchema } from '@/contract/records';

import type { Database, Tables } from './database';
import { eraseEntries } from './entries';
import { type Kept, deviceSetting, eraseOwnerValues, ownerValue, readValue, writeValue } from './kept';

export type SavedAccount = { me: Me; clockOffset: number };

export const SERVER_URL = deviceSetting<string>('serverUrl');
/** Whose the outbox and the drafts are. It outlasts a dead token. */
const OWNER = deviceSetting<string | null>('owner');
const ACCOUNT = ownerValue<SavedAccount>('account');

/** Whose the stored data is: one user in one couple. */
export function ownerOf({ user, couple }: Me): string {
  return `${user.id}/${couple?.id ?? ''}`;
}

async function isSignedIn(tables: Tables, owner: string): Promise<boolean> {
  const account = await readValue(tables, ACCOUNT);
  return account !== undefined && ownerOf(account.me) === owner;
}

/** All that came from the server. */
async function eraseReceived(tables: Tables): Promise<void> {
  await eraseEntries(tables);
  await eraseOwnerValues(tables);
}

async function changeOwner(tables: Tables, owner: string | null): Promise<void> {
  if ((await readValue(tables, OWNER)) === owner) return;
  await eraseReceived(tables);
  for (const table of [tables.outbox, tables.drafts, tables.photos]) await table.clear();
  await writeValue(tables, OWNER, owner);
}

/** One owner's tables. Unless that owner is signed in here, reads find nothing and writes do nothing. */
export class OwnerStorage {
  constructor(
    private readonly database: Database,
    private readonly owner: string,
  ) {}

  transaction<Result>(work: (tables: Tables) => Promise<Result>): Promise<Result | undefined> {
    return this.database.transaction(async (tables) =>
      (await isSignedIn(tables, this.owner)) ? work(tables) : undefined,
    );
  }

  read<Value>(kept: Kept<Value, 'owner'>): Promise<Value | undefined> {
    return this.transaction((tables) => readValue(tables, kept));
  }

  write<Value>(kept: Kept<Value, 'owner'>, value: NoInfer<Value> | undefined): Promise<void> {
    return this.transaction((tables) => writeValue(tables, kept, value));
  }

  saveAccount(account: SavedAccount): Promise<void> {
    return this.write(ACCOUNT, account);
  }

  readDraft(key: string): Promise<unknown> {
    return this.transaction(async ({ drafts }) => (await drafts.get([key]))[0]?.draft);
  }

  /** `undefined` removes it. The last keys typed as the token died are still taken. */
  writeDraft(key: string, draft: unknown): Promise<void> {
    return this.database.transaction(async (tables) => {
      if ((await readValue(tables, OWNER)) !== this.owner) return;
      await (draft === undefined ? tables.drafts.remove([key]) : tables.drafts.put([{ key, draft }]));
    });
  }
}

/** All that the app keeps on the device but its secrets. It holds one owner's data at a time. */
export class DeviceStorage {
  constructor(private readonly database: Database) {}

  read<Value>(setting: Kept<Value, 'device'>): Promise<Value | undefined> {
    return this.database.transaction((tables) => readValue(tables, setting));
  }

  write<Value>(setting: Kept<Value, 'device'>, value: NoInfer<Value> | undefined): Promise<void> {
    return this.database.transaction((tables) => writeValue(tables, setting, value));
  }

  /** The schema fills in the fields that an earlier release did not save. */
  async readAccount(): Promise<SavedAccount | undefined> {
    const account = await this.database.transaction((tables) => readValue(tables, ACCOUNT));
    return account && { ...account, me: meSchema.parse(account.me) };
  }

  of(owner: string): OwnerStorage {
    return new OwnerStorage(this.database, owner);
  }

  /**
   * Saves the account and erases any other owner's data. With `from`, only if that owner is still signed in here:
   * a tab that lags behind must not take the device back.
   */
  handTo(account: SavedAccount, from?: string): Promise<void> {
    return this.database.transaction(async (tables) => {
      if (from && !(await isSignedIn(tables, from))) return;
      await changeOwner(tables, ownerOf(account.me));
      await writeValue(tables, ACCOUNT, account);
    });
  }

  /** For a dead token. What the user wrote and has not sent waits for their next sign-in. */
  eraseReceived(): Promise<void> {
    return this.database.transaction(eraseReceived);
  }

  eraseAll(): Promise<void> {
    return this.database.transaction((tables) => changeOwner(tables, null));
  }
}
