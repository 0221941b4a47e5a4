import { pickPhotos, recoverPhotos } from '../../src/adapters/pickPhotos';
import type { PhotoGateway } from '../../src/types/dependencies';
import { downloadBlob } from './downloadBlob';

// Cache Storage holds blobs across a reload, as the phone's documents directory does.
function openCopies(): Promise<Cache> {
  return caches.open('photoCopies');
}

// A reload aborts a fetch of an object URL, which the outbox would record as a failed photo.
const blobsByUri = new Map<string, Blob>();

function createCopyUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

async function fetchBlob(uri: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`Fetching uri=${uri} returned status=${response.status}`);
  return response.blob();
}

/** Picks with the browser's file chooser, for the camera too, and shares by downloading. */
export const browserPhotoGateway: PhotoGateway = {
  pick: pickPhotos,
  recoverPhotos,

  saveCopy: async (name, uri) => {
    const blob = await fetchBlob(uri);
    await (await openCopies()).put(`/${name}`, new Response(blob));
    return createCopyUri(blob);
  },

  listCopies: async () => {
    const cache = await openCopies();
    const copies = new Map<string, string>();
    for (const request of await cache.keys()) {
      const blob = await (await cache.match(request))?.blob();
      if (blob) copies.set(new URL(request.url).pathname.slice(1), createCopyUri(blob));
    }
    return copies;
  },

  deleteCopy: async (name) => {
    await (await openCopies()).delete(`/${name}`);
  },

  appendToForm: async (form, fieldName, uri) =>
    form.append(fieldName, blobsByUri.get(uri) ?? (await fetchBlob(uri)), 'photo.jpg'),

  share: async ({ uri, headers }) => downloadBlob(await fetchBlob(uri, headers), 'photo.jpg'),
};
