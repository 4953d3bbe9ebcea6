import type { Tap, TapKind } from '@couples/contract/records';

import type { TapModel } from '../../generated/sqlite/models';
import { placeholders, type Sql } from '../database/sql';
import { toIso, toIsoOrNull } from '../values';

export type TapRow = TapModel;

export const SELECT_TAPS = 'SELECT id, coupleId, seq, senderId, clientId, kind, sentAt, deliveredAt, seenAt FROM Tap';

export function toTap({ id, clientId, senderId, kind, sentAt, deliveredAt, seenAt }: TapRow): Tap {
  return {
    id,
    clientId,
    senderId,
    kind: kind as TapKind,
    sentAt: toIso(sentAt),
    deliveredAt: toIsoOrNull(deliveredAt),
    seenAt: toIsoOrNull(seenAt),
  };
}

export async function findTaps(sql: Sql, column: 'id' | 'clientId', values: string[]): Promise<TapRow[]> {
  return values.length > 0 ? sql.rows<TapRow>(`${SELECT_TAPS} WHERE ${column} IN ${placeholders(values)}`, values) : [];
}
