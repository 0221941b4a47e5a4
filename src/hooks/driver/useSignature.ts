import { useEffect, useEffectEvent, useState } from 'react';

import { useSnackbar } from '../../components/ui';
import { useDependencies } from '../../context/dependencies';
import { useSession } from '../../context/session';
import { signatureOutboxKind } from '../../services/driver/tripOutbox';
import type { LocalPhoto, PhotoOrigin } from '../../types/dependencies';
import type { SignatureEntry } from '../../types/driver';
import { useOutboxEntries } from '../useOutboxEntries';

/** Stores the id of the trip that last opened the picker, for when Android ends the app meanwhile. */
const PICKER_TRIP_KEY = 'signaturePickerTrip';

interface Signature {
  /** The latest photo that has not reached the server. */
  queuedEntry: SignatureEntry | undefined;
  isCameraRefused: boolean;
  addPhoto: (origin: PhotoOrigin) => Promise<void>;
}

export function useSignatureEntries(): SignatureEntry[] {
  return useOutboxEntries(signatureOutboxKind);
}

export function useSignature(tripId: string): Signature {
  const { outbox, drafts } = useSession();
  const { photos } = useDependencies();
  const snackbar = useSnackbar();
  // Apart from the trip's stages, which a slow upload must not delay.
  const queueKey = `signature/${tripId}`;
  const entries = useOutboxEntries(signatureOutboxKind, queueKey);
  const [isCameraRefused, setIsCameraRefused] = useState(false);

  const reportFailure = (): void => snackbar.showError('Couldn’t save the photo. Try again.');

  async function queuePhoto([photo]: LocalPhoto[]): Promise<void> {
    if (!photo) return;
    await outbox.enqueue(signatureOutboxKind, { queueKey, payload: { tripId }, photo });
    await Promise.all(entries.map((replacedEntry) => outbox.remove(replacedEntry.id)));
  }

  async function addPhoto(origin: PhotoOrigin): Promise<void> {
    drafts.set(PICKER_TRIP_KEY, tripId);
    try {
      const result = await photos.pick(origin, 1);
      setIsCameraRefused(result.status === 'permission_denied');
      if (result.status === 'picked') await queuePhoto(result.photos);
    } catch {
      reportFailure();
    }
  }

  const recoverPhoto = useEffectEvent(() => {
    if (drafts.get(PICKER_TRIP_KEY) !== tripId) return;
    photos.recoverPhotos(1).then(queuePhoto).catch(reportFailure);
  });
  useEffect(() => recoverPhoto(), []);

  const queuedEntry = entries.findLast(({ status }) => status !== 'failed');
  return { queuedEntry, isCameraRefused, addPhoto };
}
