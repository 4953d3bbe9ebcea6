import { PHOTO_LIMIT } from '@couples/contract/limits';
import sharp, { type Metadata } from 'sharp';

import { shortQueue } from '../limits/short-queue';
import { Refusal } from '../refusal';
import type { Renditions } from './photo-files';

const MAX_MEGAPIXELS = 64;
const MAX_DECODED_BYTES = 256 * 2 ** 20;
const THUMBNAIL_EDGE_PX = 640;

// Only what cameras and phones make: no SVG, PDF or other format that can run or fetch anything.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`),
});
// The cache would keep people's pictures in memory after the request.
sharp.cache(false);
sharp.concurrency(1);

const inTurn = shortQueue(16, 'Many photos are waiting. Try again in a moment.');

/** Measured peak memory for each sample, where a decoder holds the whole picture. */
const BYTES_A_SAMPLE: Record<string, number> = { heif: 7, gif: 2.5, webp: 2, progressive: 2.75 };
/** The others hold a band of rows, a few times over. */
const BAND = { rows: 750, copies: 3 };

function decodedBytes({ format, width, height, channels, depth, isProgressive }: Metadata): number {
  const band = Math.min(height, BAND.rows) * BAND.copies * (depth === 'uchar' ? 1 : 2);
  const whole = height * (BYTES_A_SAMPLE[isProgressive ? 'progressive' : format] ?? 0);
  return width * channels * Math.max(band, whole);
}

/** sharp writes no metadata unless asked to, so the place and the camera are left behind. */
function toJpeg(image: Buffer, edgePx: number): Promise<Buffer> {
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#FFFFFF' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

function unreadable(): never {
  throw new Refusal('invalid', "That file isn't a photo that can be read. Use JPEG, PNG or WebP.", { field: 'photo' });
}

function tooLarge(message: string): never {
  throw new Refusal('too_large', message, { field: 'photo' });
}

export async function renderPhoto(upload: Buffer): Promise<Renditions> {
  if (upload.length === 0) unreadable();
  return inTurn(async () => {
    // The header alone gives the size, so a pixel bomb is never unpacked.
    const header = await sharp(upload, { limitInputPixels: false }).metadata().catch(unreadable);
    if (header.width * header.height > MAX_MEGAPIXELS * 1e6)
      tooLarge(`A photo can have at most ${MAX_MEGAPIXELS} megapixels`);
    if (decodedBytes(header) > MAX_DECODED_BYTES)
      tooLarge('That photo has too many pixels for its format. Make it smaller, or save it as an ordinary JPEG.');
    const full = await toJpeg(upload, PHOTO_LIMIT.edgePx).catch(unreadable);
    return { full, thumbnail: await toJpeg(full, THUMBNAIL_EDGE_PX) };
  });
}
