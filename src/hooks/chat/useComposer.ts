import { useRef, useState } from 'react';

import { useSnackbar } from '../../components/ui';
import { useDependencies } from '../../context/dependencies';
import type { ConversationId, MessageDraft } from '../../types/chat';
import type { LocalPhoto, PhotoOrigin } from '../../types/dependencies';
import {
  isBlankDraft,
  MAX_MESSAGE_LENGTH,
  MAX_PHOTO_COUNT,
  removeSentContent,
} from '../../utils/chat/messageDraft';
import { useDraft } from '../useDraft';
import { usePublishTyping } from './useTyping';
import { getConversationStorageKey, useQueueMessage } from './useUnsentMessages';

const EMPTY_DRAFT: MessageDraft = { text: '', isPrivate: false };

export interface ComposerState {
  draft: MessageDraft;
  setDraft: (draft: MessageDraft) => void;
  changeText: (text: string) => void;
  photos: LocalPhoto[];
  setPhotos: (photos: LocalPhoto[]) => void;
  addPhotos: (origin: PhotoOrigin) => Promise<void>;
  isPicking: boolean;
  isCameraRefused: boolean;
  canSend: boolean;
  sendDraft: () => Promise<void>;
}

export function useComposer(companyId: ConversationId, onSend: () => void): ComposerState {
  const { photos: photoGateway } = useDependencies();
  const snackbar = useSnackbar();
  const queueMessage = useQueueMessage(companyId);
  const publishTyping = usePublishTyping(companyId);
  const { draft, setDraft, getDraft, clearDraft } = useDraft(
    getConversationStorageKey(companyId),
    EMPTY_DRAFT,
  );
  const [photos, setPhotos] = useState<LocalPhoto[]>([]);
  const [isPicking, setIsPicking] = useState(false);
  const [isCameraRefused, setIsCameraRefused] = useState(false);
  const isSending = useRef(false);

  const textLength = draft.text.trim().length;
  const hasContent = textLength > 0 || photos.length > 0 || draft.reference !== undefined;
  const canSend = hasContent && textLength <= MAX_MESSAGE_LENGTH;

  const changeText = (text: string): void => {
    setDraft({ ...draft, text });
    setIsCameraRefused(false);
    if (text !== '' && !draft.isPrivate) publishTyping();
  };

  const addPhotos = async (origin: PhotoOrigin): Promise<void> => {
    setIsPicking(true);
    try {
      const result = await photoGateway.pick(origin, MAX_PHOTO_COUNT - photos.length);
      setIsCameraRefused(result.status === 'permission_denied');
      if (result.status === 'picked') setPhotos((current) => [...current, ...result.photos]);
    } catch {
      snackbar.showError('That file couldn’t be opened as a photo. Choose another.');
    } finally {
      setIsPicking(false);
    }
  };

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
    const queuedPhotos = photos.slice(0, queuedCount);
    setPhotos((current) => current.filter((photo) => !queuedPhotos.includes(photo)));
    const remainder = removeSentContent(getDraft(), draft);
    if (isBlankDraft(remainder)) clearDraft();
    else setDraft(remainder);
    onSend();
  };

  return {
    draft,
    setDraft,
    changeText,
    photos,
    setPhotos,
    addPhotos,
    isPicking,
    isCameraRefused,
    canSend,
    sendDraft,
  };
}
