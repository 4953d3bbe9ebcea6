import { promisify } from 'node:util';

import { PHOTO_LIMIT } from '@couples/contract/limits';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';

import { Refusal } from '../lib/refusal';

// In memory, so that a photo is never on disk unsealed.
const parseUpload = promisify(
  multer({ limits: { fileSize: PHOTO_LIMIT.uploadBytes, files: 1, fields: 4, fieldSize: 1024 } }).single('photo'),
);

export async function receivePhoto(request: Request, response: Response): Promise<Buffer> {
  await parseUpload(request, response).catch((error: unknown) => {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE')
      throw new Refusal('too_large', `A photo can be at most ${PHOTO_LIMIT.uploadBytes / 2 ** 20} MB`, {
        field: 'photo',
      });
  });
  if (!request.file) throw new Refusal('invalid', 'Send one file in the multipart field "photo"', { field: 'photo' });
  return request.file.buffer;
}
