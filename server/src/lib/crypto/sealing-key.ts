import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const FORMAT = Buffer.of(1);
const NONCE_END = 1 + 12;
const TAG_BYTES = 16;

/**
 * Seals as format byte, nonce, ciphertext, tag. `record` names where the result is kept, such as `memory:<id>`,
 * and is authenticated, so a ciphertext moved to another record does not open.
 */
export class SealingKey {
  constructor(private readonly secret: Buffer = randomBytes(32)) {}

  sealBytes(plain: Buffer, record: string): Buffer {
    const nonce = randomBytes(NONCE_END - FORMAT.length);
    const cipher = createCipheriv(CIPHER, this.secret, nonce).setAAD(Buffer.from(record));
    return Buffer.concat([FORMAT, nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
  }

  openBytes(sealed: Buffer, record: string): Buffer {
    const decipher = createDecipheriv(CIPHER, this.secret, sealed.subarray(FORMAT.length, NONCE_END), {
      authTagLength: TAG_BYTES,
    })
      .setAAD(Buffer.from(record))
      .setAuthTag(sealed.subarray(-TAG_BYTES));
    return Buffer.concat([decipher.update(sealed.subarray(NONCE_END, -TAG_BYTES)), decipher.final()]);
  }

  seal(value: unknown, record: string): string {
    return this.sealBytes(Buffer.from(JSON.stringify(value)), record).toString('base64');
  }

  open<Value>(sealed: string, record: string): Value {
    return JSON.parse(this.openBytes(Buffer.from(sealed, 'base64'), record).toString()) as Value;
  }

  wrap(key: SealingKey, record: string): string {
    return this.sealBytes(key.secret, record).toString('base64');
  }

  unwrap(wrapped: string, record: string): SealingKey {
    return new SealingKey(this.openBytes(Buffer.from(wrapped, 'base64'), record));
  }
}
