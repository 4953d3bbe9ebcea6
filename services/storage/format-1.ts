import type { TimelineEvent } from '@/contract/records';

import type { Tables } from './database';
import { addUnnumbered } from './entries';
import { deviceSetting, ownerValue, writeValue } from './kept';
import { changeOutbox } from './outbox-table';
import type { TapWrite } from '../sync/write';

/** Format 1 kept everything in one table, as JSON on named shelves. */
export type ShelfItem = { shelf: string; key: string; value: string };

/** Takes the items oldest first. Their lists of what was announced are left behind: the server keeps a mark for that. */
export async function adoptShelves(tables: Tables, items: ShelfItem[]): Promise<void> {
  const on = <Value>(name: string): { key: string; value: Value }[] =>
    items.filter(({ shelf }) => shelf === name).map(({ key, value }) => ({ key, value: JSON.parse(value) }));

  for (const { key, value } of on('device')) await writeValue(tables, deviceSetting(key), value);
  for (const { value } of on('account')) await writeValue(tables, ownerValue('account'), value);
  for (const { value: events } of on<TimelineEvent[]>('cache')) await addUnnumbered(tables, events);
  await changeOutbox(tables, () => on<TapWrite>('outbox').map(({ value }) => ({ ...value, type: 'tap' })));
}
