import { randomInt } from 'node:crypto';

import { DAY_MS } from '@couples/contract/days';
import { INVITATION_SYMBOLS } from '@couples/contract/invitation';
import { PAST_SPACE_DAYS, SYMBOLS_PER_INVITATION } from '@couples/contract/limits';
import type { PairingCodeReply } from '@couples/contract/replies';

import type { PairingCode, Prisma } from '../../generated/sqlite/client';
import { lockAccount, readAccount, type Account } from '../accounts/account';
import type { Queries } from '../database/database';
import { Refusal } from '../refusal';
import type { Resources } from '../resources';
import { loadMe } from '../space/overview';
import { toIso } from '../values';

const VALID_MS = DAY_MS;
/** So that a late guest reads "Code expired" or "Code already used", not "Code not found". */
const REMEMBERED_MS = 30 * DAY_MS;
const MAX_PAST_SPACES = 20;

export function requireUnpaired({ coupleId }: Account): void {
  if (coupleId) throw new Refusal('already_paired', 'You already have a partner');
}

/** Every `Me` unseals each past space, so pairing and unpairing must have an end. */
export async function requireRoomForSpace(resources: Resources, userId: string): Promise<void> {
  if ((await loadMe(resources, userId)).pastCouples.length >= MAX_PAST_SPACES)
    throw new Refusal(
      'quota_exceeded',
      `You can't pair while you have ${MAX_PAST_SPACES} past spaces. Each goes ${PAST_SPACE_DAYS} days after it ended.`,
    );
}

/** An expired code is not among them, so it is neither replaced nor marked as used, and stays "Code expired". */
export function liveCodesOf(ownerIds: string[]): Prisma.PairingCodeWhereInput {
  return { ownerId: { in: ownerIds }, coupleId: null, expiresAt: { gt: Date.now() } };
}

function drawCode(): string {
  return Array.from(
    { length: SYMBOLS_PER_INVITATION },
    () => INVITATION_SYMBOLS[randomInt(INVITATION_SYMBOLS.length)],
  ).join('');
}

async function liveCodeOf({ orm }: Queries, { id, key }: Account): Promise<PairingCodeReply> {
  const live = await orm.pairingCode.findFirst({ where: liveCodesOf([id]) });
  if (!live) throw new Refusal('code_not_found', 'Code not found');
  const previous = await orm.pairingCode.findFirst({
    where: { ownerId: id, codeHash: { not: live.codeHash } },
    orderBy: { expiresAt: 'desc' },
  });
  const open = (row: PairingCode): string => key.open<string>(row.sealedCode, `pairing-code:${row.codeHash}`);
  const expiredCode = previous?.coupleId === null ? open(previous) : undefined;
  return { code: open(live), expiresAt: toIso(live.expiresAt), expiredCode };
}

export async function createPairingCode(resources: Resources, ownerId: string): Promise<PairingCodeReply> {
  const { db, keys, broadcasts } = resources;
  await requireRoomForSpace(resources, ownerId);
  const made = await db.write(async (queries) => {
    const account = await lockAccount(queries, keys, ownerId);
    requireUnpaired(account);
    const { pairingCode } = queries.orm;
    for (;;) {
      const code = drawCode();
      const codeHash = keys.hash('pairing-code', code);
      if (await pairingCode.count({ where: { codeHash } })) continue;
      const expiresAt = Date.now() + VALID_MS;
      const sealedCode = account.key.seal(code, `pairing-code:${codeHash}`);
      await pairingCode.deleteMany({ where: liveCodesOf([ownerId]) });
      await pairingCode.create({ data: { codeHash, ownerId, sealedCode, expiresAt } });
      return liveCodeOf(queries, account);
    }
  });
  // The owner's other devices may be showing the code that this one replaces.
  broadcasts.changed([ownerId]);
  return made;
}

export async function currentPairingCode({ db, keys }: Resources, ownerId: string): Promise<PairingCodeReply> {
  return liveCodeOf(db.read, await readAccount(db.read, keys, ownerId));
}

export async function forgetOldPairingCodes({ db }: Resources): Promise<void> {
  await db.write(({ sql }) => sql.run('DELETE FROM PairingCode WHERE expiresAt <= ?', [Date.now() - REMEMBERED_MS]));
}
