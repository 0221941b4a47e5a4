import type { ReactElement } from 'react';

import { AppText, Card, ListScaffold } from '../../components/ui';
import { useAllSavedReplies } from '../../hooks/desk/useSavedReplies';
import { useSearch } from '../../hooks/useSearch';
import type { SavedReply } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';

export function SavedRepliesScreen({ navigation }: ScreenProps<'SavedReplies'>): ReactElement {
  const query = useAllSavedReplies();
  const { search, term = '' } = useSearch('Search saved replies');
  const isMatch = ({ shortcut, text }: SavedReply): boolean =>
    `/${shortcut} ${text}`.toLowerCase().includes(term.toLowerCase());
  return (
    <ListScaffold<SavedReply>
      title="Saved replies"
      subtitle="Type / in a reply to use one"
      search={search}
      query={query}
      items={query.data?.filter(isMatch)}
      getItemKey={({ id }) => id}
      renderItem={(reply) => (
        <Card onPress={() => navigation.navigate('SavedReplyEdit', { reply })}>
          <AppText variant="cardTitle" color="primary" numberOfLines={1}>
            /{reply.shortcut}
          </AppText>
          <AppText variant="bodySmall" color="muted" numberOfLines={3}>
            {reply.text}
          </AppText>
        </Card>
      )}
      empty={{
        icon: 'flash-outline',
        title: 'No saved replies yet',
        hint: 'Save the answers that the desk gives often.',
      }}
      addAction={{ label: 'New saved reply', onPress: () => navigation.navigate('SavedReplyEdit') }}
    />
  );
}
