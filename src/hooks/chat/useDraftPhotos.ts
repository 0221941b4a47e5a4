import { useEffect, useEffectEvent, useState } from 'react';

import { useSnackbar } from '../../components/ui';
import { useDependencies } from '../../context/dependencies';
import { useSession } from '../../context/session';
import type { ConversationId, DraftPhoto } from '../../types/chat';
import type { LocalPhoto, PhotoOrigin } from '../../types/dependencies';
import { MAX_PHOTO_COUNT } from '../../utils/chat/messageDraft';
import { useStore } from '../useStore';
import { getConversationStorageKey } from './useUnsentMessages';

/** Stores the key of the draft that last opened the picker, for when Android ends the app meanwhile. */
const PICKER_OWNER_KEY = 'photoPickerOwner';

export interface DraftPhotoPicker {
  addPhotos: (origin: PhotoOrigin) => Promise<void>;
  isPicking: boolean;
  isCameraRefused: boolean;
  dismissCameraRefusal: () => void;
}

export function useDraftPhotos(companyId: ConversationId): DraftPhoto[] {
  const draftKey = getConversationStorageKey(companyId);
  return useStore(useSession().draftPhotos.photos).filter((photo) => photo.draftKey === draftKey);
}

export function useDraftPhotoPicker(companyId: ConversationId): DraftPhotoPicker {
  const { photos: gateway } = useDependencies();
  const { drafts, draftPhotos } = useSession();
  const snackbar = useSnackbar();
  const draftKey = getConversationStorageKey(companyId);
  const remainingCount = MAX_PHOTO_COUNT - useDraftPhotos(companyId).length;
  const [isPicking, setIsPicking] = useState(false);
  const [isCameraRefused, setIsCameraRefused] = useState(false);

  const storePhotos = (photos: LocalPhoto[]): Promise<void> =>
    draftPhotos
      .addPhotos(draftKey, photos)
      .catch(() =>
        snackbar.showError(
          'Couldn’t save the photo on this phone. Free up some space and try again.',
        ),
      );

  const addPhotos = async (origin: PhotoOrigin): Promise<void> => {
    drafts.set(PICKER_OWNER_KEY, draftKey);
    setIsPicking(true);
    try {
      const result = await gateway.pick(origin, remainingCount);
      setIsCameraRefused(result.status === 'permission_denied');
      if (result.status === 'picked') await storePhotos(result.photos);
    } catch {
      snackbar.showError('That file couldn’t be opened as a photo. Choose another.');
    } finally {
      setIsPicking(false);
    }
  };

  const recoverPhotos = useEffectEvent(async () => {
    if (drafts.get(PICKER_OWNER_KEY) === draftKey) {
      await storePhotos(await gateway.recoverPhotos(remainingCount));
    }
  });
  useEffect(() => {
    recoverPhotos().catch(console.warn);
  }, []);

  return {
    addPhotos,
    isPicking,
    isCameraRefused,
    dismissCameraRefusal: () => setIsCameraRefused(false),
  };
}
