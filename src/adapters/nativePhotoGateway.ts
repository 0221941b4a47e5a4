import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { PhotoGateway } from '../types/dependencies';
import { resetExportDirectory } from './fileCache';
import { pickPhotos, recoverPhotos } from './pickPhotos';

const EXTENSION = '.jpg';
const FILE_NAME = `photo${EXTENSION}`;
const MIME_TYPE = 'image/jpeg';

/** Copies are in the documents directory, because the system may purge the cache directory. */
function getCopyDirectory(): Directory {
  const directory = new Directory(Paths.document, 'outbox');
  directory.create({ idempotent: true });
  return directory;
}

export const nativePhotoGateway: PhotoGateway = {
  pick: pickPhotos,
  recoverPhotos,

  saveCopy: async (name, uri) => {
    const copy = new File(getCopyDirectory(), name + EXTENSION);
    await new File(uri).copy(copy, { overwrite: true });
    return copy.uri;
  },

  listCopies: async () => {
    const files = getCopyDirectory().list();
    return new Map(files.map(({ name, uri }) => [name.replace(EXTENSION, ''), uri]));
  },

  deleteCopy: async (name) => {
    const copy = new File(getCopyDirectory(), name + EXTENSION);
    if (copy.exists) copy.delete();
  },

  appendToForm: async (form, fieldName, uri) => {
    // XMLHttpRequest would report a missing file as a network error, which is retried forever.
    if (!new File(uri).exists) throw new Error(`No photo file exists at uri=${uri}`);
    // React Native's FormData streams a `{ uri }` part from disk; the DOM types know only Blob.
    form.append(fieldName, { uri, name: FILE_NAME, type: MIME_TYPE } as unknown as Blob);
  },

  share: async ({ uri, headers }) => {
    const file = new File(resetExportDirectory(), FILE_NAME);
    await File.downloadFileAsync(uri, file, { headers });
    await shareAsync(file.uri, { mimeType: MIME_TYPE, UTI: 'public.jpeg' });
  },
};
