import type { TimelineEvent } from '@/contract/records';

import type { Activity } from './days';
import type { Write } from '../sync/write';

/** What each table holds beside its `key`. */
type Columns = {
  /** Without `event` the entry was removed. `seq` is 0 for one that came unnumbered, in a page of the timeline. */
  entries: { seq: number; event?: TimelineEvent };
  /** A summary of the entries for the calendar. */
  days: { activity: Activity[] };
  outbox: { write: Write };
  drafts: { draft: unknown };
  photos: { dataUri: string };
  settings: { value: unknown };
};

/** Indexed columns are text. A row that leaves one out is not in that index. */
export const INDEXES = {
  entries: ['place', 'lane', 'unread', 'clientId', 'photoId'],
  days: ['day'],
  outbox: ['position'],
  drafts: [],
  photos: ['storedAt'],
  settings: [],
} as const;

export type TableName = keyof Columns;
type IndexOf<Name extends TableName> = (typeof INDEXES)[Name][number];
export type Row<Name extends TableName> = { key: string } & Columns[Name] & { [Index in IndexOf<Name>]?: string };

/** From `from`, up to but not including `below`. */
export type Range = { from: string; below: string };
export type Order = { descending?: boolean; limit?: number };

export type Table<Item = { key: string }, Index extends string = string> = {
  /** Those that exist, in any order. */
  get(keys: string[]): Promise<Item[]>;
  put(rows: Item[]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Empties the table, or a range of its keys. */
  clear(keys?: Range): Promise<void>;
  list(index: Index, range: Range, order?: Order): Promise<Item[]>;
  count(index: Index, range: Range): Promise<number>;
  /** Whether each range holds a row, at one look-up a range. */
  hasAny(index: Index, ranges: Range[]): Promise<boolean[]>;
};

export type Tables = { [Name in TableName]: Table<Row<Name>, IndexOf<Name>> };

/** Transactions are atomic, and run one at a time in the order of the calls. They may wait only for their tables. */
export type Database = { transaction<Result>(work: (tables: Tables) => Promise<Result>): Promise<Result> };

export const TABLE_NAMES = Object.keys(INDEXES) as TableName[];

export function tablesFrom(open: (name: TableName) => Table): Tables {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, open(name)])) as Tables;
}

export function startingWith(prefix: string): Range {
  return { from: prefix, below: `${prefix}\uffff` };
}

export function exactly(text: string): Range {
  return { from: text, below: `${text} ` };
}

export const EVERYTHING = startingWith('');

/** A whole number as text that sorts as the number does. */
export function sortable(count: number): string {
  return String(count).padStart(15, '0');
}
