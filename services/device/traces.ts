import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { clearNotifications } from '../alerts/notifier';

/** Picked and resized photos, and whatever was last handed to the share sheet. */
export async function removeLeftFiles(): Promise<void> {
  const left = [
    new Directory(Paths.cache, 'ImagePicker'),
    new Directory(Paths.cache, 'ImageManipulator'),
    new Directory(Paths.cache, 'outgoing'),
    new File(Paths.cache, 'invitation.png'),
  ];
  for (const entry of left) if (entry.exists) entry.delete();
}

/** Removes what a couple leaves outside the app's own storage. */
export async function wipeTraces(): Promise<void> {
  await Promise.all([clearNotifications(), Image.clearMemoryCache(), Image.clearDiskCache(), removeLeftFiles()]);
}
