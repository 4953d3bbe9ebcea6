import { createElement } from 'react';
import { View } from 'react-native';

import { call } from '../../support/person';

/** Eight by eight pink pixels. */
const JPEG =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAH/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAAf/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCACkv/2Q==';

type Size = { width: number; height: number };

function freshLibrary() {
  return {
    permission: 'undetermined',
    /** The photo that the user picks. */
    photo: { width: 3024, height: 4032 } as Size,
    mimeType: 'image/heic',
    /** The size at which it was decoded, and what it was saved as. */
    decoded: undefined as Size | undefined,
    saved: undefined as object | undefined,
    /** Unencrypted files that have been written, and that are still there. */
    files: new Set<string>(),
    lastWritten: Buffer.alloc(0),
    diskFull: false,
    /** What the share sheet or the chosen folder got, with each file's first two bytes. */
    handedOver: [] as { name: string; start: string }[],
  };
}

export const library = { ...freshLibrary(), reset: () => void Object.assign(library, freshLibrary()) };

function writeFile(uri: string) {
  library.files.add(uri);
  return uri;
}

export const imagePicker = {
  PermissionStatus: { DENIED: 'denied' },
  getMediaLibraryPermissionsAsync: async () => ({ status: library.permission }),
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: writeFile('file:///cache/ImagePicker/picked.heic'), mimeType: library.mimeType }],
  }),
};

/** expo-image's `loadAsync`. */
export async function loadDownsampled(_uri: string, { maxWidth, maxHeight }: Record<string, number>) {
  const { width, height } = library.photo;
  const scale = Math.min(1, maxWidth! / width, maxHeight! / height);
  return { width: Math.round(width * scale), height: Math.round(height * scale), release() {} };
}

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: {
    manipulate(source: string | Size) {
      const { width, height } = typeof source === 'string' ? library.photo : source;
      let size = (library.decoded = { width, height });
      async function saveAsync({ format }: { format: string }) {
        library.saved = { ...size, format };
        return { uri: writeFile('file:///cache/ImageManipulator/small.jpg'), base64: JPEG };
      }
      return {
        resize: (resized: Size) => (size = resized),
        release() {},
        renderAsync: async () => ({ ...size, release() {}, saveAsync }),
      };
    },
  },
};

class Place {
  uri: string;
  constructor(...parts: (Place | string)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1)!;
  }
  get exists() {
    return [...library.files].some((file) => file.startsWith(this.uri));
  }
  create() {}
  delete() {
    for (const file of library.files) if (file.startsWith(this.uri)) library.files.delete(file);
  }
}

function handOver(uri: string) {
  if (!library.files.has(uri)) throw new Error('No such file');
  library.handedOver.push({ name: new Place(uri).name, start: library.lastWritten.toString('hex', 0, 2) });
}

class File extends Place {
  /** As on Android, where a failure leaves part of the file. */
  static async downloadFileAsync(url: string, file: File) {
    writeFile(file.uri);
    if (library.diskFull) throw new Error('ENOSPC');
    library.lastWritten = Buffer.from((await call({ url }, 'GET', '')).body);
  }
  write(base64: string) {
    writeFile(this.uri);
    library.lastWritten = Buffer.from(base64, 'base64');
  }
  rename(name: string) {
    this.delete();
    this.uri = writeFile(this.uri.replace(this.name, name));
  }
  async copy() {
    handOver(this.uri);
  }
}

class Directory extends Place {
  static pickDirectoryAsync = async () => new Directory('content://documents');
}

export const fileSystem = { File, Directory, Paths: { cache: 'file:///cache' } };
export const sharing = { shareAsync: async (uri: string) => handOver(uri) };

export const datePicker = {
  __esModule: true,
  default: (props: object) => createElement(View, props),
  DateTimePickerAndroid: { open: jest.fn() },
};

/** React Native's networking reads a form's part from its `uri`; Node's wants the bytes. */
export function sendPartsByAddress() {
  const { append } = FormData.prototype;
  jest.spyOn(FormData.prototype, 'append').mockImplementation(function (this: FormData, name, part: any) {
    const bytes = Buffer.from(part.uri.split(',')[1], 'base64');
    append.call(this, name, new Blob([bytes], { type: part.type }), part.name);
  });
}
