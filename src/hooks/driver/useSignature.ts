import { useState } from 'react';

import { useSnackbar } from '../../components/ui';
import { useDependencies } from '../../context/dependencies';
import { useSession } from '../../context/session';
import { signatureOutboxKind } from '../../services/driver/tripOutbox';
import type { PhotoOrigin } from '../../types/dependencies';
import type { SignatureEntry } from '../../types/driver';
import { useOutboxEntries } from '../useOutboxEntries';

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
  const { outbox } = useSession();
  const { photos } = useDependencies();
  const snackbar = useSnackbar();
  // Apart from the trip's stages, which a slow upload must not delay.
  const queueKey = `signature/${tripId}`;
  const entries = useOutboxEntries(signatureOutboxKind, queueKey);
  const [isCameraRefused, setIsCameraRefused] = useState(false);

  async function addPhoto(origin: PhotoOrigin): Promise<void> {
    try {
      const result = await photos.pick(origin, 1);
      setIsCameraRefused(result.status === 'permission_denied');
      if (result.status !== 'picked') return;
      const [photo] = result.photos;
      await outbox.enqueue(signatureOutboxKind, { queueKey, payload: { tripId }, photo });
      await Promise.all(entries.map((replacedEntry) => outbox.remove(replacedEntry.id)));
    } catch {
      snackbar.showError('Couldn’t save the photo. Try again.');
    }
  }

  const queuedEntry = entries.findLast(({ status }) => status !== 'failed');
  return { queuedEntry, isCameraRefused, addPhoto };
}
