/** Text under keys, on named shelves that keep the order in which keys were first put. */
export type Table = {
  get(shelf: string, key: string): Promise<string | undefined>;
  put(shelf: string, key: string, value: string): Promise<void>;
  remove(shelf: string, key: string): Promise<void>;
  list(shelf: string): Promise<string[]>;
  /** Removes all but the newest `keep`. */
  trim(shelf: string, keep: number): Promise<void>;
};

/** Transactions are atomic, and run one at a time in the order of the calls. */
export type Database = { transaction<Result>(work: (table: Table) => Promise<Result>): Promise<Result> };
