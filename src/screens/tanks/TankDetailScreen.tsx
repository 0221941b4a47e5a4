import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { MissingIngestKeyNotice } from '../../components/company/MissingIngestKeyNotice';
import { LevelChart } from '../../components/tanks/LevelChart';
import { TankActions } from '../../components/tanks/TankActions';
import { TankHistory } from '../../components/tanks/TankHistory';
import { TankSummary } from '../../components/tanks/TankSummary';
import {
  ActionMenu,
  DetailRow,
  DetailScaffold,
  RowGroup,
  SectionHeader,
  SectionPlaceholder,
} from '../../components/ui';
import { useHasPermission } from '../../context/session';
import { useTank, useTankChart } from '../../hooks/tanks/useTanks';
import type { ScreenProps } from '../../types/navigation';
import { formatTonnes } from '../../utils/numberFormat';
import { formatSignedTonnes } from '../../utils/tanks/tankFormat';

export function TankDetailScreen({ navigation, route }: ScreenProps<'TankDetail'>): ReactElement {
  const { tankId } = route.params;
  const query = useTank(tankId);
  const chartQuery = useTankChart(tankId);
  const queryClient = useQueryClient();
  const canEdit = useHasPermission('dispatch');
  const canChat = useHasPermission('chat');
  const canOperate = useHasPermission('operate_tanks');
  const title = query.data ? `Tank ${query.data.code}` : 'Tank';

  return (
    <DetailScaffold
      title={title}
      subtitle={query.data && `${query.data.projectName} · ${query.data.material}`}
      headerActions={
        query.data && (
          <ActionMenu
            title={title}
            actions={[
              canEdit && {
                label: 'Edit tank',
                icon: 'create-outline',
                onPress: () => navigation.navigate('TankEdit', { tankId }),
              },
              canChat && {
                label: 'Ask the service desk',
                icon: 'chatbubbles-outline',
                onPress: () =>
                  navigation.navigate('ServiceChat', { reference: { type: 'tank', id: tankId } }),
              },
            ]}
          />
        )
      }
      query={query}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      renderFooter={(tank) => canOperate && <TankActions tank={tank} />}
    >
      {(tank) => (
        <>
          {tank.sensorId !== null && !tank.lastReadingAt && (
            <MissingIngestKeyNotice device="sensor" />
          )}
          <TankSummary tank={tank} />
          {chartQuery.data ? (
            <LevelChart tank={tank} chart={chartQuery.data} />
          ) : (
            <SectionPlaceholder query={chartQuery} />
          )}
          <TankHistory tankId={tankId} />
          <SectionHeader title="Details" />
          <RowGroup>
            <DetailRow label="Project" value={tank.projectName} />
            <DetailRow label="Material" value={tank.material} />
            <DetailRow label="Sensor ID" value={tank.sensorId ?? 'None'} />
            {tank.lastRawT !== null && (
              <DetailRow label="Raw reading" value={formatTonnes(tank.lastRawT)} />
            )}
            <DetailRow label="Offset" value={formatSignedTonnes(tank.offsetT)} />
            <DetailRow label="Alarm below" value={`${tank.lowAlarmPct}%`} />
          </RowGroup>
        </>
      )}
    </DetailScaffold>
  );
}
