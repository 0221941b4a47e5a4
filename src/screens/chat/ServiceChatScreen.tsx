import { useState, type ReactElement } from 'react';

import { DeskStatus } from '../../components/chat/DeskStatus';
import { Thread } from '../../components/chat/Thread';
import { IconButton, IconCircle, Screen, ScreenHeader } from '../../components/ui';
import { useConversation } from '../../hooks/chat/useConversation';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { ScreenProps } from '../../types/navigation';

export function ServiceChatScreen({ route }: ScreenProps<'ServiceChat'>): ReactElement {
  const conversationQuery = useConversation(undefined);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isNarrow = useIsNarrowScreen();
  const availability = conversationQuery.data?.desk;
  return (
    <Screen>
      <ScreenHeader
        title="Service desk"
        subtitle={availability && <DeskStatus availability={availability} />}
        leading={!isNarrow && <IconCircle icon="headset" isSolid />}
        actions={<IconButton icon="search" label="Search" onPress={() => setIsSearchOpen(true)} />}
      />
      <Thread
        companyId={undefined}
        conversationQuery={conversationQuery}
        reference={route.params?.reference}
        isSearchOpen={isSearchOpen}
        onCloseSearch={() => setIsSearchOpen(false)}
      />
    </Screen>
  );
}
