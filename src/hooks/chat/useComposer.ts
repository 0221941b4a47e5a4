import { useRef } from 'react';

import { useSnackbar } from '../../components/ui';
import { useSession } from '../../context/session';
import type { ConversationId, DraftPhoto, MessageDraft } from '../../types/chat';
import {
  EMPTY_DRAFT,
  isBlankDraft,
  MAX_MESSAGE_LENGTH,
  removeSentContent,
} from '../../utils/chat/messageDraft';
import { useDraftPhotoPicker, useDraftPhotos, type DraftPhotoPicker } from './useDraftPhotos';
import { useMessageDraft } from './useMessageDraft';
import { usePublishTyping } from './useTyping';
import { useQueueMessage } from './useUnsentMessages';

export interface ComposerState {
  draft: MessageDraft;
  setDraft: (draft: MessageDraft) => void;
  changeText: (text: string) => void;
  photos: DraftPhoto[];
  removePhotos: (photos: DraftPhoto[]) => void;
  photoPicker: DraftPhotoPicker;
  canSend: boolean;
  sendDraft: () => Promise<void>;
}

export function useComposer(companyId: ConversationId, onSend: () => void): ComposerState {
  const { draftPhotos } = useSession();
  const snackbar = useSnackbar();
  const queueMessage = useQueueMessage(companyId);
  const publishTyping = usePublishTyping(companyId);
  const { draft, setDraft, getDraft, clearDraft } = useMessageDraft(companyId);
  const photos = useDraftPhotos(companyId);
  const photoPicker = useDraftPhotoPicker(companyId);
  const isSending = useRef(false);

  const textLength = draft.text.trim().length;
  const hasContent = textLength > 0 || photos.length > 0 || draft.reference !== undefined;
  const canSend = hasContent && textLength <= MAX_MESSAGE_LENGTH;

  const changeText = (text: string): void => {
    setDraft({ ...draft, text });
    photoPicker.dismissCameraRefusal();
    if (text !== '' && !draft.isPrivate) publishTyping();
  };

  const removePhotos = (removedPhotos: DraftPhoto[]): void =>
    void draftPhotos.removePhotos(removedPhotos);

  // Each photo is a message, and the first carries the draft. Only what is stored leaves the composer.
  const sendDraft = async (): Promise<void> => {
    if (!canSend || isSending.current) return;
    isSending.current = true;
    const nextDraft = { ...EMPTY_DRAFT, isPrivate: draft.isPrivate };
    let queuedCount = 0;
    try {
      for (const photo of photos.length > 0 ? photos : [undefined]) {
        await queueMessage(queuedCount === 0 ? draft : nextDraft, photo);
        queuedCount += 1;
      }
    } catch {
      snackbar.showError(
        'Couldn’t save the message on this phone. Free up some space and try again.',
      );
    }
    isSending.current = false;
    if (queuedCount === 0) return;
    if (photos.length > 0) removePhotos(photos.slice(0, queuedCount));
    const remainder = removeSentContent(getDraft(), draft);
    if (isBlankDraft(remainder)) clearDraft();
    else setDraft(remainder);
    onSend();
  };

  return { draft, setDraft, changeText, photos, removePhotos, photoPicker, canSend, sendDraft };
}
