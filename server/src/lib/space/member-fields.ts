import type { Status } from '@couples/contract/records';

import type { SealingKey } from '../crypto/sealing-key';
import { unlessDamaged } from '../damage';

type Member = { coupleId: string; userId: string };
type Fields = { status: Status; name: string | null };

/** A membership's sealed columns, under the couple's key. */
export function sealMemberField<Field extends keyof Fields>(
  key: SealingKey,
  { coupleId, userId }: Member,
  field: Field,
  value: Fields[Field],
): string {
  return key.seal(value, `${field}:${coupleId}:${userId}`);
}

export function openMemberField<Field extends keyof Fields>(
  key: SealingKey,
  { coupleId, userId }: Member,
  field: Field,
  sealed: string | null,
): Fields[Field] | null {
  if (sealed === null) return null;
  const record = `${field}:${coupleId}:${userId}`;
  return unlessDamaged(record, () => key.open<Fields[Field]>(sealed, record)) ?? null;
}
