import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useAccount } from '../../context/session';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme';
import { getFirstName } from '../../utils/people/personName';
import { EmptyState, MenuRow, RowGroup } from '../ui';
import type { AttachmentSource } from './composer/AttachmentTray';

export function EmptyThread({
  onAttach,
}: {
  onAttach: (source: AttachmentSource) => void;
}): ReactElement {
  const { user } = useAccount();
  const isNarrow = useIsNarrowScreen();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {user.role === 'desk' ? (
        <EmptyState
          icon="chatbubbles-outline"
          title="No messages yet"
          hint="Write the first one. The company’s managers and dispatchers will see it."
        />
      ) : (
        <>
          <EmptyState
            isCompact={isNarrow}
            icon="headset"
            title={`Hi ${getFirstName(user.name)}, how can we help?`}
            hint="Ask about trackers, tanks, top-ups or the app. Your managers and dispatchers share this conversation."
          />
          <RowGroup>
            <MenuRow
              icon="mixer-truck"
              label="Ask about a truck"
              onPress={() => onAttach('vehicle')}
            />
            <MenuRow icon="clipboard" label="Ask about a task" onPress={() => onAttach('task')} />
            <MenuRow icon="images" label="Send a photo" onPress={() => onAttach('library')} />
          </RowGroup>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: spacing.xl } });
