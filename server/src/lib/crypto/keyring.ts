import { createHmac, hkdfSync } from 'node:crypto';

import { SealingKey } from './sealing-key';

type HashPurpose =
  | 'key-check'
  | 'email'
  | 'token'
  | 'sign-in-code'
  | 'deletion-code'
  | 'pairing-code'
  | 'mail-off'
  | 'network'
  | 'channel';
type KeyOwner = 'user' | 'couple';

/** Everything that is derived from the server's key. */
export class Keyring {
  /** Seals what passes between servers. */
  readonly transit: SealingKey;
  private readonly wrapping: SealingKey;
  private readonly hashing: Buffer;

  constructor(serverKey: string) {
    const derive = (use: string): Buffer => Buffer.from(hkdfSync('sha256', serverKey, '', use, 32));
    this.transit = new SealingKey(derive('transit'));
    this.wrapping = new SealingKey(derive('wrapping'));
    this.hashing = derive('hashing');
  }

  hash(purpose: HashPurpose, value: string): string {
    return createHmac('sha256', this.hashing).update(`${purpose}:${value}`).digest('hex');
  }

  createKey(owner: KeyOwner, id: string): { key: SealingKey; wrappedKey: string } {
    const key = new SealingKey();
    return { key, wrappedKey: this.wrapping.wrap(key, `${owner}:${id}`) };
  }

  keyOf(owner: KeyOwner, { id, wrappedKey }: { id: string; wrappedKey: string }): SealingKey {
    return this.wrapping.unwrap(wrappedKey, `${owner}:${id}`);
  }
}
