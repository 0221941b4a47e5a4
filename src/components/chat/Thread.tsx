import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDraftPhotos } from '../../hooks/chat/useDraftPhotos';
import { useThreadRows } from '../../hooks/chat/useThreadRows';
import { useThreadViewport } from '../../hooks/chat/useThreadViewport';
import { useThreadWindow } from '../../hooks/chat/useThreadWindow';
import type { Conversation, RecordCard, ServiceMessage } from '../../types/api';
import type { ConversationId, RecordReference } from '../../types/chat';
import { getErrorMessage } from '../../utils/requestError';
import { PhotoViewer } from '../photos/PhotoViewer';
import { QueryBoundary, useSnackbar } from '../ui';
import { Composer, type ComposerHandle } from './composer/Composer';
import { EmptyThread } from './EmptyThread';
import { LatestButton } from './LatestButton';
import { MessageMenu } from './MessageMenu';
import { RatingSheet } from './RatingSheet';
import { RecordSheet } from './records/RecordSheet';
import { SearchSheet } from './SearchSheet';
import { ThreadContext, type InitialRating, type ThreadActions } from './threadContext';
import { ThreadList } from './ThreadList';

interface ThreadProps {
  /** Must not change while mounted. */
  companyId: ConversationId;
  conversationQuery: UseQueryResult<Conversation>;
  /** The message to open at. */
  initialSequence?: number;
  /** A record to attach to the draft. */
  reference?: RecordReference;
  isSearchOpen: boolean;
  onCloseSearch: () => void;
}

/** A conversation and its composer, for the customer and for the desk. It goes under the header. */
export function Thread({
  companyId,
  conversationQuery,
  initialSequence,
  reference,
  isSearchOpen,
  onCloseSearch,
}: ThreadProps): ReactElement {
  const insets = useSafeAreaInsets();
  const snackbar = useSnackbar();
  const composer = useRef<ComposerHandle>(null);
  const [menuMessage, setMenuMessage] = useState<ServiceMessage>();
  const [photoMessage, setPhotoMessage] = useState<ServiceMessage>();
  const [recordCard, setRecordCard] = useState<RecordCard>();
  const [initialRating, setInitialRating] = useState<InitialRating>();

  const thread = useThreadWindow(companyId, initialSequence === undefined);
  const { threadWindow, segment, anchor, tailQuery } = thread;
  const rows = useThreadRows(companyId, thread);
  const isPreviewOpen = useDraftPhotos(companyId).length > 0;
  const { isAtEnd, onMeasure } = useThreadViewport({
    companyId,
    thread,
    conversationQuery,
    initialSequence,
    isCovered: isSearchOpen || isPreviewOpen || photoMessage !== undefined,
  });

  const actions = useMemo<ThreadActions>(
    () => ({
      companyId,
      showMenu: setMenuMessage,
      showPhoto: setPhotoMessage,
      showRecord: setRecordCard,
      showRating: setInitialRating,
      showMessage: (sequence) => {
        threadWindow
          .showMessage(sequence)
          .catch((error) => snackbar.showError(getErrorMessage(error)));
      },
    }),
    [companyId, snackbar, threadWindow],
  );
  const hasContent = segment !== undefined || rows.length > 0;

  return (
    <ThreadContext value={actions}>
      {/* The composer's safe area padding goes behind the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.fill}
      >
        <View style={styles.fill}>
          <QueryBoundary
            query={{ ...tailQuery, data: hasContent ? anchor : undefined }}
            placeholder="thread"
          >
            {(openAnchor) =>
              rows.length === 0 ? (
                <EmptyThread onAttach={(source) => composer.current?.addAttachment(source)} />
              ) : (
                <ThreadList
                  key={thread.jumpCount}
                  rows={rows}
                  anchor={openAnchor}
                  hasOlder={Boolean(segment?.after)}
                  hasNewer={thread.hasNewer}
                  refreshedAtMs={tailQuery.dataUpdatedAt}
                  conversation={conversationQuery.data}
                  onMeasure={onMeasure}
                />
              )
            }
          </QueryBoundary>
          {!isAtEnd && (
            <LatestButton
              unreadCount={conversationQuery.data?.unreadCount ?? 0}
              onPress={() => threadWindow.showEnd()}
            />
          )}
        </View>
        <Composer
          ref={composer}
          companyId={companyId}
          reference={reference}
          segment={segment}
          onSend={() => {
            threadWindow.setDivider(undefined);
            if (!isAtEnd) threadWindow.showEnd();
          }}
        />
      </KeyboardAvoidingView>
      <MessageMenu
        companyId={companyId}
        message={menuMessage}
        onReply={(message) => composer.current?.addQuote(message)}
        onClose={() => setMenuMessage(undefined)}
      />
      <PhotoViewer photo={photoMessage} onClose={() => setPhotoMessage(undefined)} />
      <RecordSheet
        companyId={companyId}
        card={recordCard}
        onClose={() => setRecordCard(undefined)}
      />
      <RatingSheet initialRating={initialRating} onClose={() => setInitialRating(undefined)} />
      <SearchSheet
        companyId={companyId}
        isVisible={isSearchOpen}
        onSelect={actions.showMessage}
        onClose={onCloseSearch}
      />
    </ThreadContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
