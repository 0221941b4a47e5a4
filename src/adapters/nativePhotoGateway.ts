import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import type { PhotoGateway } from '../types/dependencies';
import { pickPhotos } from './pickPhotos';

const EXTENSION = '.jpg';
const MIME_TYPE = 'image/jpeg';

/** Copies are in the documents directory, because the system may purge the cache directory. */
function getCopyDirectory(): Directory {
  const directory = new Directory(Paths.document, 'outbox');
  directory.create({ idempotent: true });
  return directory;
}

function getSharedFile(): File {
  return new File(Paths.cache, `photo${EXTENSION}`);
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const nativePhotoGateway: PhotoGateway = {
  pick: pickPhotos,

  saveCopy: async (name, uri) => {
    const copy = new File(getCopyDirectory(), name + EXTENSION);
    await new File(uri).copy(copy, { overwrite: true });
    return copy.uri;
  },

  listCopies: async () => {
    const files = getCopyDirectory().list();
    return new Map(files.map(({ name, uri }) => [name.replace(EXTENSION, ''), uri]));
  },

  deleteCopy: async (name) => deleteIfPresent(new File(getCopyDirectory(), name + EXTENSION)),

  appendToForm: async (form, fieldName, uri) => {
    // XMLHttpRequest would report a missing file as a network error, which is retried forever.
    if (!new File(uri).exists) throw new Error(`No photo file exists at uri=${uri}`);
    // React Native's FormData streams a `{ uri }` part from disk; the DOM types know only Blob.
    form.append(fieldName, { uri, name: `photo${EXTENSION}`, type: MIME_TYPE } as unknown as Blob);
  },

  share: async ({ uri, headers }) => {
    const file = await File.downloadFileAsync(uri, getSharedFile(), { headers, idempotent: true });
    await shareAsync(file.uri, { mimeType: MIME_TYPE, UTI: 'public.jpeg' });
  },

  clearCache: async () => {
    deleteIfPresent(getSharedFile());
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
