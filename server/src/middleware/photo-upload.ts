import { promisify } from 'node:util';

import { PHOTO_LIMIT } from '@couples/contract/limits';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import { Refusal } from '../lib/refusal';

const MAX_UPLOADS_AN_ACCOUNT = 2;
const MAX_BYTES_HELD = 6 * PHOTO_LIMIT.uploadBytes;

const underWay = new Set<{ userId: string; bytes: number }>();

// In memory, so that a photo is never on disk unsealed.
const parseUpload = promisify(
  multer({ limits: { fileSize: PHOTO_LIMIT.uploadBytes, files: 1, fields: 4, fieldSize: 1024 } }).single('photo'),
);

async function receivePhoto(request: Request, response: Response): Promise<Buffer> {
  // The parser would wait for ever for a caller who has already left.
  if (!request.destroyed)
    await parseUpload(request, response).catch((error: unknown) => {
      if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE')
        throw new Refusal('too_large', `A photo can be at most ${PHOTO_LIMIT.uploadBytes / 2 ** 20} MB`, {
          field: 'photo',
        });
    });
  if (!request.file) throw new Refusal('invalid', 'Send one file in the multipart field "photo"', { field: 'photo' });
  return request.file.buffer;
}

/** Receives the photo for `keep`, if the account and the server have room to hold another until that is done. */
export async function withUpload<Result>(
  userId: string,
  request: Request,
  response: Response,
  keep: (upload: Buffer) => Promise<Result>,
): Promise<Result> {
  const bytes = Math.min(Number(request.get('content-length') ?? Infinity), PHOTO_LIMIT.uploadBytes);
  const others = [...underWay];
  const later = { retryAfterMs: 3000 };
  if (others.filter((other) => other.userId === userId).length >= MAX_UPLOADS_AN_ACCOUNT)
    throw new Refusal('rate_limited', `At most ${MAX_UPLOADS_AN_ACCOUNT} photos can be on their way at once.`, later);
  if (others.reduce((held, other) => held + other.bytes, bytes) > MAX_BYTES_HELD)
    throw new Refusal('unavailable', 'Many photos are on their way. Try again in a moment.', later);

  const upload = { userId, bytes };
  underWay.add(upload);
  try {
    return await keep(await receivePhoto(request, response));
  } finally {
    underWay.delete(upload);
  }
}
