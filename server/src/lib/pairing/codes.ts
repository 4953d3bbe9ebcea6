import { randomInt } from 'node:crypto';

import { DAY_MS } from '@couples/contract/days';
import { INVITATION_SYMBOLS } from '@couples/contract/invitation';
import { SYMBOLS_PER_INVITATION } from '@couples/contract/limits';
import type { PairingCodeReply } from '@couples/contract/replies';

import { lockAccount, readAccount, type Account } from '../accounts/account';
import { Refusal } from '../refusal';
import type { Resources } from '../resources';
import { toIso } from '../values';

const VALID_MS = DAY_MS;
/** So that a late guest reads "Code expired" or "Code already used", not "Code not found". */
const REMEMBERED_MS = 30 * DAY_MS;

export function requireUnpaired({ coupleId }: Account): void {
  if (coupleId) throw new Refusal('already_paired', 'You already have a partner');
}

function drawCode(): string {
  return Array.from(
    { length: SYMBOLS_PER_INVITATION },
    () => INVITATION_SYMBOLS[randomInt(INVITATION_SYMBOLS.length)],
  ).join('');
}

export function createPairingCode({ db, keys }: Resources, ownerId: string): Promise<PairingCodeReply> {
  return db.write(async (queries) => {
    const account = await lockAccount(queries, keys, ownerId);
    requireUnpaired(account);
    const { pairingCode } = queries.orm;
    for (;;) {
      const code = drawCode();
      const codeHash = keys.hash('pairing-code', code);
      if (await pairingCode.count({ where: { codeHash } })) continue;
      const expiresAt = Date.now() + VALID_MS;
      const sealedCode = account.key.seal(code, `pairing-code:${codeHash}`);
      await pairingCode.deleteMany({ where: { ownerId, coupleId: null } });
      await pairingCode.create({ data: { codeHash, ownerId, sealedCode, expiresAt } });
      return { code, expiresAt: toIso(expiresAt) };
    }
  });
}

export async function currentPairingCode({ db, keys }: Resources, ownerId: string): Promise<PairingCodeReply> {
  const { key } = await readAccount(db.read, keys, ownerId);
  const row = await db.read.orm.pairingCode.findFirst({
    where: { ownerId, coupleId: null, expiresAt: { gt: Date.now() } },
  });
  if (!row) throw new Refusal('code_not_found', 'Code not found');
  return { code: key.open<string>(row.sealedCode, `pairing-code:${row.codeHash}`), expiresAt: toIso(row.expiresAt) };
}

export async function forgetOldPairingCodes({ db }: Resources): Promise<void> {
  await db.write(({ sql }) => sql.run('DELETE FROM PairingCode WHERE expiresAt <= ?', [Date.now() - REMEMBERED_MS]));
}
