import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { PHOTO_LIMIT } from '@/contract/limits';

import { releaseImage, removePhotoFile } from './photos-file';

/** A photo on the server, or one that was just picked and is still in memory. */
export type PhotoOrigin = { id: string } | { dataUri: string };

/** What shows through a photo's clear parts, as on the server. */
export const PHOTO_GROUND = '#FFFFFF';

const QUALITY = 0.8;
const CAN_BE_CLEAR = /png|webp|gif|avif/;

/** The system's picker needs no permission, so none is asked for: only a refusal made in Settings counts. */
export async function isPhotoAccessDenied(): Promise<boolean> {
  const { status } = await getMediaLibraryPermissionsAsync();
  return status === PermissionStatus.DENIED;
}

/** Android's manipulator decodes at full size, which for a large photo is more memory than an app gets. */
async function loadDownsampled(uri: string): ReturnType<typeof Image.loadAsync> {
  try {
    return await Image.loadAsync(uri, { maxWidth: PHOTO_LIMIT.edgePx, maxHeight: PHOTO_LIMIT.edgePx });
  } finally {
    await Image.clearDiskCache();
  }
}

async function compress({ uri, mimeType = '' }: ImagePickerAsset): Promise<string> {
  const downsampled = Platform.OS === 'android' ? await loadDownsampled(uri) : undefined;
  const context = ImageManipulator.manipulate(downsampled ?? uri);
  // The picker's own figures are 0 where the system gives none.
  const original = await context.renderAsync();
  const scale = Math.min(1, PHOTO_LIMIT.edgePx / Math.max(original.width, original.height));
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  const size = { width: scaled(original.width), height: scaled(original.height) };
  if (scale < 1) context.resize(size);

  // JPEG turns clear parts black. Only the web can lay a ground under them, so phones leave that to the server.
  if (Platform.OS === 'web') context.extent({ ...size, backgroundColor: PHOTO_GROUND });
  const format = Platform.OS !== 'web' && CAN_BE_CLEAR.test(mimeType) ? SaveFormat.WEBP : SaveFormat.JPEG;

  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format, compress: QUALITY, base64: true });
  removePhotoFile(saved.uri);
  [original, image].forEach(releaseImage);
  context.release();
  downsampled?.release();
  return `data:image/${format};base64,${saved.base64}`;
}

/**
 * Lets the user choose a photo, and gives it as a data address, or null if they choose none. Both libraries
 * work through unencrypted files, which are removed at once: the photo waits for its upload in memory.
 */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const picked = assets?.[0];
  if (!picked) return null;
  try {
    return await compress(picked);
  } finally {
    removePhotoFile(picked.uri);
  }
}
