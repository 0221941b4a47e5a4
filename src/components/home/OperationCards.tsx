import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { HomeSummary } from '../../types/api';
import { formatCount } from '../../utils/numberFormat';
import { preventLineBreaks } from '../../utils/textFormat';
import { describeSignals } from '../../utils/tracking/liveMap';
import { ActionCard, Notice } from '../ui';

function describeBoard({ vehicleCounts, tasksNeedingVehicleCount }: HomeSummary): string {
  const { waiting, waitingOffline } = vehicleCounts;
  const demand = `${formatCount(tasksNeedingVehicleCount, 'task needs', 'tasks need')} a truck`;
  return waitingOffline > 0
    ? `${waiting} waiting (${waitingOffline} offline)\n${demand}`
    : `${waiting} waiting · ${preventLineBreaks(demand)}`;
}

export function OperationCards({ summary }: { summary: HomeSummary }): ReactElement {
  const navigation = useNavigation();
  const { expiring } = summary.vehicleCounts;
  return (
    <>
      <ActionCard
        icon="git-compare"
        title="Dispatch board"
        subtitle={describeBoard(summary)}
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
