import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { HomeSummary } from '../../types/api';
import { formatCount } from '../../utils/numberFormat';
import { preventLineBreaks } from '../../utils/textFormat';
import { describeSignals } from '../../utils/tracking/liveMap';
import { ActionCard, Notice } from '../ui';

export function OperationCards({ summary }: { summary: HomeSummary }): ReactElement {
  const navigation = useNavigation();
  const { waiting, waitingOffline, expiring } = summary.vehicleCounts;
  const supply = `${waiting} waiting${waitingOffline > 0 ? ` (${waitingOffline} offline)` : ''}`;
  const taskCount = formatCount(summary.tasksNeedingVehicleCount, 'task needs', 'tasks need');
  const demand = preventLineBreaks(`${taskCount} a truck`);
  return (
    <>
      <ActionCard
        icon="git-compare"
        title="Dispatch board"
        subtitle={`${supply} · ${demand}`}
        onPress={() => navigation.navigate('DispatchBoard')}
      />
      <ActionCard
        icon="map"
        tone="teal"
        title="Live map"
        subtitle={describeSignals(summary.vehicleCounts)}
        onPress={() => navigation.navigate('LiveMap')}
      />
      {expiring > 0 && (
        <Notice
          tone="amber"
          icon="hourglass-outline"
          message={`Service is running out for ${formatCount(expiring, 'truck')}`}
          action={{
            label: 'View',
            onPress: () => navigation.navigate('Vehicles', { group: 'expiring' }),
          }}
        />
      )}
    </>
  );
}
