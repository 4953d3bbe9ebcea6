import { PHOTO_LIMIT } from '@couples/contract/limits';
import sharp from 'sharp';

import { Refusal } from '../refusal';
import type { Renditions } from './photo-files';

const MAX_MEGAPIXELS = 64;
const THUMBNAIL_EDGE_PX = 640;

// Only what cameras and phones make: no SVG, PDF or other format that can run or fetch anything.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`),
});
// The cache would keep people's pictures in memory after the request.
sharp.cache(false);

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

export async function renderPhoto(upload: Buffer): Promise<Renditions> {
  if (upload.length === 0) unreadable();
  // The header alone gives the size, so a pixel bomb is never unpacked.
  const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata().catch(unreadable);
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw new Refusal('too_large', `A photo can have at most ${MAX_MEGAPIXELS} megapixels`, { field: 'photo' });
  const full = await toJpeg(upload, PHOTO_LIMIT.edgePx).catch(unreadable);
  return { full, thumbnail: await toJpeg(full, THUMBNAIL_EDGE_PX) };
}
