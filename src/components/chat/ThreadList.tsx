import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useThreadScroll, type Viewport } from '../../hooks/chat/useThreadScroll';
import { useExpiringState } from '../../hooks/useExpiringState';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, spacing } from '../../theme';
import type { Conversation } from '../../types/api';
import type { ThreadAnchor } from '../../types/chat';
import { findAnchorIndex, type ThreadRow } from '../../utils/chat/threadRows';
import { AppText } from '../ui';
import { EventRow } from './rows/EventRow';
import { MessageRow } from './rows/MessageRow';
import { DaySeparator, UnreadSeparator } from './rows/Separators';
import { TypingRow } from './rows/TypingRow';
import { UnsentRow } from './rows/UnsentRow';

const HIGHLIGHT_DURATION_MS = 3_000;
const POSITIONING = { startRenderingFromBottom: true };
/** Leaves some of the earlier messages in view above the anchor. */
const ANCHOR_PARAMS = { viewOffset: -120 };

interface ThreadListProps {
  rows: ThreadRow[];
  /** Read on mount only. */
  anchor: ThreadAnchor;
  hasOlder: boolean;
  hasNewer: boolean;
  refreshedAtMs: number;
  conversation: Conversation | undefined;
  onMeasure: (viewport: Viewport) => void;
}

function PageIndicator(): ReactElement {
  return useIsOnline() ? (
    <ActivityIndicator accessibilityLabel="Loading more messages" color={colors.primary} />
  ) : (
    <AppText variant="small" color="muted">
      More messages load when you’re online
    </AppText>
  );
}

export function ThreadList({
  rows,
  anchor,
  hasOlder,
  hasNewer,
  refreshedAtMs,
  conversation,
  onMeasure,
}: ThreadListProps): ReactElement {
  const [anchorIndex] = useState(() => findAnchorIndex(rows, anchor));
  const scrollProps = useThreadScroll({
    rows,
    startsAtEnd: anchorIndex === undefined,
    hasNewer,
    refreshedAtMs,
    onMeasure,
  });
  const [highlightedSequence] = useExpiringState(
    HIGHLIGHT_DURATION_MS,
    anchor.type === 'message' ? anchor.sequence : undefined,
  );

  const { peerReadSequence = 0, unratedResolutionId } = conversation ?? {};

  const renderRow = useCallback(
    (row: ThreadRow): ReactElement => {
      switch (row.type) {
        case 'day':
          return <DaySeparator date={row.date} />;
        case 'divider':
          return <UnreadSeparator unreadCount={row.unreadCount} />;
        case 'event':
          return <EventRow entry={row.entry} awaitsRating={row.entry.id === unratedResolutionId} />;
        case 'unsent':
          return <UnsentRow message={row.message} />;
        case 'typing':
          return <TypingRow userName={row.userName} />;
        case 'message':
          return (
            <MessageRow
              message={row.entry}
              startsGroup={row.startsGroup}
              endsGroup={row.endsGroup}
              isRead={row.entry.sequence <= peerReadSequence}
              isHighlighted={row.entry.sequence === highlightedSequence}
            />
          );
      }
    },
    [highlightedSequence, peerReadSequence, unratedResolutionId],
  );
  const lastIndex = rows.length - 1;
  const renderItem = useCallback<ListRenderItem<ThreadRow>>(
    ({ item, index }) => (
      <View style={index === lastIndex && styles.lastRow}>{renderRow(item)}</View>
    ),
    [lastIndex, renderRow],
  );

  return (
    <FlashList
      {...scrollProps}
      testID="thread"
      data={rows}
      renderItem={renderItem}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      initialScrollIndex={anchorIndex}
      initialScrollIndexParams={anchorIndex === undefined ? undefined : ANCHOR_PARAMS}
      maintainVisibleContentPosition={POSITIONING}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      // The height is constant, so that the rows stay where they are when the indicator goes.
      ListHeaderComponent={<View style={styles.edge}>{hasOlder && <PageIndicator />}</View>}
      ListFooterComponent={
        hasNewer ? (
          <View style={styles.edge}>
            <PageIndicator />
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  edge: { height: spacing.xxl, alignItems: 'center', justifyContent: 'center' },
  // Not a footer, which FlashList leaves out when it aligns a short list to the bottom.
  lastRow: { paddingBottom: spacing.sm },
});
