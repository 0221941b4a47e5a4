import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useMessageSearch } from '../../hooks/chat/useMessageSearch';
import { useSearch } from '../../hooks/useSearch';
import { spacing } from '../../theme';
import type { ConversationId } from '../../types/chat';
import { EmptyState, loadNextPage, QueryBoundary, SearchField, Sheet } from '../ui';
import { SearchResultCard } from './SearchResultCard';

interface SearchProps {
  companyId: ConversationId;
  onSelect: (sequence: number) => void;
}

function SearchResults({
  companyId,
  term,
  onSelect,
}: SearchProps & { term: string }): ReactElement {
  const query = useMessageSearch(term, companyId);
  return (
    <QueryBoundary query={query}>
      {(results) => (
        <FlatList
          data={results}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <SearchResultCard result={item} term={term} onPress={() => onSelect(item.sequence)} />
          )}
          onEndReached={() => loadNextPage(query)}
          ListEmptyComponent={
            <EmptyState
              isCompact
              icon="search"
              title="No matches"
              hint="Try a shorter or different word."
            />
          }
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </QueryBoundary>
  );
}

/** Keeps its text while closed, so that the next result is two taps away. */
export function SearchSheet({
  companyId,
  isVisible,
  onSelect,
  onClose,
}: SearchProps & { isVisible: boolean; onClose: () => void }): ReactElement {
  const { search, term } = useSearch('Search messages');
  const selectResult = (sequence: number): void => {
    onClose();
    onSelect(sequence);
  };
  return (
    <Sheet
      isVisible={isVisible}
      title="Search"
      isFullHeight
      isScrollable={false}
      onClose={onClose}
      header={<SearchField {...search} autoFocus={search.value === ''} />}
    >
      {term ? (
        <SearchResults companyId={companyId} term={term} onSelect={selectResult} />
      ) : (
        <EmptyState
          isCompact
          icon="search"
          title="Find a message"
          hint="Search by any word or number in it."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
