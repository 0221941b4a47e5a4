import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountTiles } from '../../components/home/CountTiles';
import { ManageGrid } from '../../components/home/ManageGrid';
import { OperationCards } from '../../components/home/OperationCards';
import { SetupChecklist } from '../../components/home/SetupChecklist';
import { TodayCard } from '../../components/home/TodayCard';
import { SettingsButton } from '../../components/settings/SettingsButton';
import {
  DashboardHeader,
  IconButton,
  QueryBoundary,
  Screen,
  ScreenScroll,
  StaleDataNotice,
} from '../../components/ui';
import { useAccount } from '../../context/session';
import { useHomeSummary } from '../../hooks/home/useHomeSummary';
import { useNow } from '../../hooks/useNow';
import { useTimeZone } from '../../hooks/useTimeZone';
import type { ScreenProps } from '../../types/navigation';
import { formatGreeting } from '../../utils/greeting';

const CARD_OVERLAP_HEIGHT = 44;

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { user, company } = useAccount();
  const query = useHomeSummary();
  const greeting = formatGreeting(user.name, useNow(60_000), useTimeZone());
  return (
    <Screen>
      <DashboardHeader
        overline={greeting}
        title={company?.name ?? ''}
        avatarName={user.name}
        overlapHeight={query.data ? CARD_OVERLAP_HEIGHT : 0}
        actions={
          <>
            <IconButton
              icon="chatbubbles"
              label="Service chat"
              variant="inverse"
              badgeCount={query.data?.unreadReplyCount}
              onPress={() => navigation.navigate('ServiceChat')}
            />
            <SettingsButton />
          </>
        }
      />
      <QueryBoundary query={query} placeholder="detail" hasStaleNotice={false}>
        {(summary) => (
          <View style={styles.body}>
            <ScreenScroll onRefresh={query.refetch} contentStyle={styles.content}>
              <TodayCard summary={summary} />
              <StaleDataNotice query={query} isFullWidth={false} />
              <SetupChecklist setup={summary.setup} />
              <CountTiles summary={summary} />
              <OperationCards summary={summary} />
              <ManageGrid />
            </ScreenScroll>
          </View>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, marginTop: -CARD_OVERLAP_HEIGHT },
  content: { paddingTop: 0 },
});
