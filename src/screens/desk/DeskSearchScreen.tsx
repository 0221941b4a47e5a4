import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SearchResultCard } from '../../components/chat/SearchResultCard';
import { ConversationCard } from '../../components/desk/ConversationCard';
import { ListScaffold, ScreenHeader, SearchField } from '../../components/ui';
import { useInboxSearch, type InboxSearchResult } from '../../hooks/desk/useInbox';
import { useNow } from '../../hooks/useNow';
import { useSearch } from '../../hooks/useSearch';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

const TITLE = 'Search';

export function DeskSearchScreen({ navigation }: ScreenProps<'DeskSearch'>): ReactElement {
  const { search, term = '' } = useSearch('Customer or message');
  const query = useInboxSearch(term);
  const now = useNow(15_000);

  function renderResult(result: InboxSearchResult): ReactElement {
    const { companyId } = result;
    return 'sequence' in result ? (
      <SearchResultCard
        result={result}
        term={term}
        companyName={result.companyName}
        onPress={() =>
          navigation.navigate('DeskConversation', { companyId, sequence: result.sequence })
        }
      />
    ) : (
      <ConversationCard
        conversation={result}
        now={now}
        onPress={() => navigation.navigate('DeskConversation', { companyId })}
      />
    );
  }

  return (
    <ListScaffold<InboxSearchResult>
      title={TITLE}
      header={
        <ScreenHeader title={TITLE}>
          <SearchField {...search} autoFocus style={styles.searchField} />
        </ScreenHeader>
      }
      query={term ? query : { ...query, data: [], refetch: () => Promise.resolve() }}
      getItemKey={(result) => ('sequence' in result ? result.id : result.companyId)}
      renderItem={renderResult}
      empty={
        term
          ? {
              icon: 'search',
              title: 'No matches',
              hint: 'Try fewer words, a plate or a tank code.',
            }
          : {
              icon: 'search',
              title: 'Search every conversation',
              hint: 'Finds customers, messages and notes.',
            }
      }
    />
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.xl, marginBottom: spacing.xs },
});
