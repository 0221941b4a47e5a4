import { useState, type ReactElement } from 'react';

import { DeskConversationHeader } from '../../components/chat/DeskConversationHeader';
import { Thread } from '../../components/chat/Thread';
import { Screen } from '../../components/ui';
import { useConversation } from '../../hooks/chat/useConversation';
import type { ScreenProps } from '../../types/navigation';

export function DeskConversationScreen({ route }: ScreenProps<'DeskConversation'>): ReactElement {
  const { companyId, sequence } = route.params;
  const conversationQuery = useConversation(companyId);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  return (
    <Screen>
      <DeskConversationHeader
        companyId={companyId}
        conversation={conversationQuery.data}
        onSearch={() => setIsSearchOpen(true)}
      />
      <Thread
        key={`${companyId}/${sequence}`}
        companyId={companyId}
        conversationQuery={conversationQuery}
        initialSequence={sequence}
        isSearchOpen={isSearchOpen}
        onCloseSearch={() => setIsSearchOpen(false)}
      />
    </Screen>
  );
}
