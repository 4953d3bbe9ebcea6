import { File } from 'expo-file-system';
import type { ImageRef } from 'expo-image-manipulator';

export function releaseImage(image: ImageRef): void {
  image.release();
}

export function removePhotoFile(uri: string): void {
  new File(uri).delete();
}

export function photoForm(dataUri: string): FormData {
  const form = new FormData();
  // React Native takes a part by its address, which the DOM's types don't know.
  form.append('photo', { uri: dataUri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return form;
}
