import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { ActivityIndicator, StyleSheet, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useComposer } from '../../../hooks/chat/useComposer';
import { colors, durationsMs, sizes, spacing } from '../../../theme';
import type { ReferenceType, ServiceMessage } from '../../../types/api';
import type { ConversationId, LogSegment, RecordReference } from '../../../types/chat';
import { findRemovedIds } from '../../../utils/chat/logSegment';
import { quoteMessage } from '../../../utils/chat/messageDraft';
import { IconButton } from '../../ui';
import { QuoteBlock } from '../QuoteBlock';
import { RecordPicker } from '../records/RecordPicker';
import { RecordSummary } from '../records/RecordSummary';
import { AttachmentTray, type AttachmentSource } from './AttachmentTray';
import { CameraRefusalNotice } from './CameraRefusalNotice';
import { DeskTools } from './DeskTools';
import { MessageInput } from './MessageInput';
import { PhotoPreviewSheet } from './PhotoPreviewSheet';

export interface ComposerHandle {
  addQuote: (message: ServiceMessage) => void;
  addAttachment: (source: AttachmentSource) => void;
}

interface ComposerProps {
  companyId: ConversationId;
  /** Attached to the draft whenever it changes. */
  reference: RecordReference | undefined;
  segment: LogSegment | undefined;
  onSend: () => void;
  ref: Ref<ComposerHandle>;
}

function DraftAttachment({
  removeLabel,
  onRemove,
  children,
}: {
  removeLabel: string;
  onRemove: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.attachment}>
      <View style={styles.fill}>{children}</View>
      <IconButton icon="close" label={removeLabel} variant="muted" onPress={onRemove} />
    </View>
  );
}

/** It owns the draft, so that typing renders nothing outside it. */
export function Composer({
  companyId,
  reference,
  segment,
  onSend,
  ref,
}: ComposerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const input = useRef<TextInput>(null);
  const [isTrayOpen, setIsTrayOpen] = useState(false);
  const [pickerType, setPickerType] = useState<ReferenceType>();
  const composer = useComposer(companyId, onSend);
  const { draft, setDraft, photoPicker } = composer;
  const isDesk = companyId !== undefined;

  const focusInput = (): void => input.current?.focus();
  const addAttachment = (source: AttachmentSource): void => {
    setIsTrayOpen(false);
    if (source === 'camera' || source === 'library') void photoPicker.addPhotos(source);
    else setPickerType(source);
  };

  useImperativeHandle(ref, () => ({
    addAttachment,
    addQuote: (message) => {
      setDraft(quoteMessage(draft, message));
      // The keyboard opens once the message's menu has closed.
      setTimeout(focusInput, durationsMs.overlay);
    },
  }));

  const updateDraft = useEffectEvent((changes: Partial<typeof draft>) =>
    setDraft({ ...draft, ...changes }),
  );
  useEffect(() => {
    if (reference) updateDraft({ reference });
  }, [reference]);

  const removedIds = useMemo(() => findRemovedIds(segment?.entries ?? []), [segment]);
  const isQuoteRemoved = draft.quote !== undefined && removedIds.has(draft.quote.id);
  useEffect(() => {
    if (isQuoteRemoved) updateDraft({ quote: undefined });
  }, [isQuoteRemoved]);

  return (
    <View style={[styles.composer, { paddingBottom: insets.bottom + spacing.sm }]}>
      {photoPicker.isCameraRefused && composer.photos.length === 0 && <CameraRefusalNotice />}
      {isDesk && <DeskTools composer={composer} focusInput={focusInput} />}
      {draft.quote && (
        <DraftAttachment
          removeLabel="Remove the quote"
          onRemove={() => setDraft({ ...draft, quote: undefined })}
        >
          <QuoteBlock quote={draft.quote} />
        </DraftAttachment>
      )}
      {draft.reference && (
        <DraftAttachment
          removeLabel="Remove the attachment"
          onRemove={() => setDraft({ ...draft, reference: undefined })}
        >
          <RecordSummary companyId={companyId} reference={draft.reference} />
        </DraftAttachment>
      )}
      {isTrayOpen && <AttachmentTray hasRecords={!isDesk} onSelect={addAttachment} />}
      <MessageInput
        ref={input}
        composer={composer}
        placeholder={draft.isPrivate ? 'Write a note' : 'Write a message'}
        leading={
          <IconButton
            icon={isTrayOpen ? 'close' : 'add'}
            label={isTrayOpen ? 'Hide attachments' : 'Attach'}
            isDisabled={photoPicker.isPicking}
            onPress={() => setIsTrayOpen(!isTrayOpen)}
          />
        }
        trailing={
          photoPicker.isPicking ? (
            <ActivityIndicator
              accessibilityLabel="Preparing photos"
              color={colors.primary}
              style={styles.spinner}
            />
          ) : (
            draft.text === '' && (
              <IconButton
                icon="camera-outline"
                label="Take a photo"
                variant="muted"
                onPress={() => addAttachment('camera')}
              />
            )
          )
        }
      />
      <PhotoPreviewSheet composer={composer} />
      <RecordPicker
        type={pickerType}
        onSelect={(record) => {
          setPickerType(undefined);
          setDraft({ ...draft, reference: record });
        }}
        onClose={() => setPickerType(undefined)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  composer: {
    // On a small screen with the keyboard open, the saved replies give up height first.
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  attachment: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
