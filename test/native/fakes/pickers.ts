import { createElement } from 'react';
import { View } from 'react-native';

/** Eight by eight pink pixels. */
const JPEG =
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAH/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAAf/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCACkv/2Q==';

type Size = { width: number; height: number };

function freshLibrary() {
  return {
    permission: 'undetermined',
    /** The photo that the user picks. */
    photo: { width: 3024, height: 4032 } as Size,
    resizes: [] as Partial<Size>[],
    /** Unencrypted files that the photo libraries have written, and that are still there. */
    files: new Set<string>(),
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
  launchImageLibraryAsync: async () => ({ assets: [{ uri: writeFile('file:///cache/ImagePicker/picked.heic') }] }),
};

export const imageManipulator = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: (size: Partial<Size>) => library.resizes.push(size),
      release() {},
      renderAsync: async () => ({
        ...library.photo,
        release() {},
        saveAsync: async () => ({ uri: writeFile('file:///cache/ImageManipulator/small.jpg'), base64: JPEG }),
      }),
    }),
  },
};

export const fileSystem = {
  File: function File(uri: string) {
    return { delete: () => library.files.delete(uri) };
  },
};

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
