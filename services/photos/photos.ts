import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync, PermissionStatus } from 'expo-image-picker';

import { PHOTO_LIMIT } from '@/contract/limits';

import { releaseImage, removePhotoFile } from './photos-file';

/** A photo on the server, or one that was just picked and is still in memory. */
export type PhotoOrigin = { id: string } | { dataUri: string };

const JPEG_QUALITY = 0.8;

/** The system's picker needs no permission, so none is asked for: only a refusal made in Settings counts. */
export async function isPhotoAccessDenied(): Promise<boolean> {
  const { status } = await getMediaLibraryPermissionsAsync();
  return status === PermissionStatus.DENIED;
}

async function compress(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own figures are 0 where the system gives none.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > PHOTO_LIMIT.edgePx) {
    context.resize(width >= height ? { width: PHOTO_LIMIT.edgePx } : { height: PHOTO_LIMIT.edgePx });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64: true });
  [original, image].forEach(releaseImage);
  context.release();
  return saved;
}

/**
 * Lets the user choose a photo, and gives it as a JPEG data address, or null if they choose none. Both libraries
 * work through unencrypted files, which are removed at once: the photo waits for its upload in memory.
 */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const picked = assets?.[0];
  if (!picked) return null;
  try {
    const { uri, base64 } = await compress(picked.uri);
    removePhotoFile(uri);
    return `data:image/jpeg;base64,${base64}`;
  } finally {
    removePhotoFile(picked.uri);
  }
}
