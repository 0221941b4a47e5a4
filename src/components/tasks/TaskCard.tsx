import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../hooks/useTimeZone';
import { spacing } from '../../theme';
import type { Task } from '../../types/api';
import { formatDateTimeUnlessToday } from '../../utils/dateFormat';
import { formatNumber, formatVolume } from '../../utils/numberFormat';
import { taskStatusStyles } from '../../utils/tasks/taskStatus';
import { AppText, Card, ProgressBar, StatusPill } from '../ui';

interface TaskCardProps {
  task: Task;
  onPress: () => void;
}

export function TaskCard({ task, onPress }: TaskCardProps): ReactElement {
  const timeZone = useTimeZone();
  const details = [
    task.grade,
    task.pourPart,
    formatDateTimeUnlessToday(task.requiredAt, timeZone),
    task.pump && 'Pump',
  ];
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <AppText variant="caption" weight="semibold" color="muted">
          {task.code}
        </AppText>
        <StatusPill {...taskStatusStyles[task.status]} />
      </View>
      <AppText variant="cardTitle" weight="bold" numberOfLines={2}>
        {task.projectName}
      </AppText>
      <AppText variant="caption" color="muted">
        {details.filter(Boolean).join(' · ')}
      </AppText>
      <View style={[styles.row, styles.volumes]}>
        <AppText variant="bodySmall" color="muted">
          <AppText variant="cardTitle" weight="bold">
            {formatNumber(task.deliveredM3)}
          </AppText>
          {` of ${formatVolume(task.orderedM3)}`}
        </AppText>
        <AppText variant="label" weight="bold">{`${task.progressPct}%`}</AppText>
      </View>
      <ProgressBar
        label="Delivered"
        value={task.deliveredM3}
        secondaryValue={task.producedM3}
        max={task.orderedM3}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  volumes: { marginTop: spacing.xs },
});
