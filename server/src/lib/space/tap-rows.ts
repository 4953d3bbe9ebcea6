import type { Tap, TapKind } from '@couples/contract/records';

import type { TapModel } from '../../generated/sqlite/models';
import { marks, type Sql } from '../database/sql';
import { toIso, toIsoOrNull } from '../values';

export type TapRow = TapModel;

const NUMBER_DIGITS = 9;

export const SELECT_TAPS = 'SELECT id, coupleId, senderId, clientId, kind, sentAt, deliveredAt, seenAt FROM Tap';

/** A couple's taps are numbered from 1 without gaps, which is how a socket knows that it has missed one. */
export function tapId(coupleId: string, number: number): string {
  return `${coupleId}.${String(number).padStart(NUMBER_DIGITS, '0')}`;
}

export function tapNumber(id: string): number {
  return Number(id.slice(-NUMBER_DIGITS));
}

export function coupleOfTap(id: string): string {
  return id.slice(0, -NUMBER_DIGITS - 1);
}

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
  return values.length > 0 ? sql.rows<TapRow>(`${SELECT_TAPS} WHERE ${column} IN ${marks(values)}`, values) : [];
}
