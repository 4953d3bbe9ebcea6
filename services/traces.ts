import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { clearNotifications } from './notifier';

/** Where picked and resized photos are left. */
const PHOTO_FOLDERS = ['ImagePicker', 'ImageManipulator'];

async function removePhotoFiles(): Promise<void> {
  for (const name of PHOTO_FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** Removes what a couple leaves outside the app's own storage. */
export async function wipeTraces(): Promise<void> {
  await Promise.all([clearNotifications(), Image.clearMemoryCache(), Image.clearDiskCache(), removePhotoFiles()]);
}
