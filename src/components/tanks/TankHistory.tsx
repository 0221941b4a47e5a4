import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useHasPermission } from '../../context/session';
import { useCalibrations, useDeleteRefill, useRefills } from '../../hooks/tanks/useTankHistory';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTimeZone } from '../../hooks/useTimeZone';
import { spacing } from '../../theme';
import type { TankCalibration, TankRefill } from '../../types/api';
import { formatDateTime } from '../../utils/dateFormat';
import { formatTonnes } from '../../utils/numberFormat';
import { formatSignedTonnes } from '../../utils/tanks/tankFormat';
import {
  AppText,
  Card,
  IconButton,
  IconCircle,
  NextPageButton,
  SectionHeader,
  SectionPlaceholder,
  TitleBlock,
} from '../ui';

interface HistorySectionProps<Entry> {
  title: string;
  emptyText: string;
  query: UseInfiniteQueryResult<Entry[]>;
  icon: ReactNode;
  getEntryTitle: (entry: Entry) => string;
  renderAction?: (entry: Entry) => ReactNode;
}

function HistorySection<Entry extends TankRefill | TankCalibration>({
  title,
  emptyText,
  query,
  icon,
  getEntryTitle,
  renderAction,
}: HistorySectionProps<Entry>): ReactElement {
  const timeZone = useTimeZone();
  return (
    <>
      <SectionHeader title={title} />
      {query.data === undefined && <SectionPlaceholder query={query} />}
      {query.data?.length === 0 && (
        <Card>
          <AppText variant="bodySmall" color="muted">
            {emptyText}
          </AppText>
        </Card>
      )}
      {query.data?.map((entry) => (
        <Card key={entry.id} style={styles.entry}>
          {icon}
          <TitleBlock
            title={getEntryTitle(entry)}
            subtitle={`${formatDateTime(entry.at, timeZone)} · ${entry.userName}`}
          />
          {renderAction?.(entry)}
        </Card>
      ))}
      <NextPageButton label={`Show earlier ${title.toLowerCase()}`} query={query} />
    </>
  );
}

function DeleteRefillButton({ refill }: { refill: TankRefill }): ReactElement {
  const deleteRefill = useDeleteRefill();
  const runAction = useConfirmedAction();
  const isOnline = useIsOnline();
  const amount = formatTonnes(refill.addedT);

  const confirmDeletion = (): Promise<void> =>
    runAction({
      confirmation: {
        title: `Delete this ${amount} refill?`,
        message: 'It will no longer count in reports. The tank’s level stays as it is.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      sendRequest: () => deleteRefill(refill),
      successMessage: 'Refill deleted',
    });

  return (
    <IconButton
      icon="trash-outline"
      label={`Delete the ${amount} refill`}
      variant="muted"
      isDisabled={!isOnline}
      style={styles.action}
      onPress={() => void confirmDeletion()}
    />
  );
}

export function TankHistory({ tankId }: { tankId: string }): ReactElement {
  const canOperate = useHasPermission('operate_tanks');
  const refillsQuery = useRefills(tankId);
  const calibrationsQuery = useCalibrations(tankId);
  return (
    <>
      <HistorySection
        title="Refills"
        emptyText="No refills recorded yet."
        query={refillsQuery}
        icon={<IconCircle icon="arrow-up" tone="green" />}
        getEntryTitle={({ addedT }) => formatSignedTonnes(addedT)}
        renderAction={(refill) => canOperate && <DeleteRefillButton refill={refill} />}
      />
      <HistorySection
        title="Calibrations"
        emptyText="Not calibrated yet."
        query={calibrationsQuery}
        icon={<IconCircle icon="options" tone="violet" />}
        getEntryTitle={({ actualT, newOffsetT }) =>
          `Set to ${formatTonnes(actualT)} · offset ${formatSignedTonnes(newOffsetT)}`
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  action: { marginHorizontal: -spacing.sm },
});
