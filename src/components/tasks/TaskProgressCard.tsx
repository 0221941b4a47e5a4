import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../hooks/useTimeZone';
import { spacing } from '../../theme';
import type { Task } from '../../types/api';
import { formatDateTime } from '../../utils/dateFormat';
import { formatNumber } from '../../utils/numberFormat';
import { taskStatusStyles } from '../../utils/tasks/taskStatus';
import { Card, Figure, ProgressBar, StatusPill } from '../ui';

export function TaskProgressCard({ task }: { task: Task }): ReactElement {
  const timeZone = useTimeZone();
  const volumesByLabel = {
    Ordered: task.orderedM3,
    Produced: task.producedM3,
    Delivered: task.deliveredM3,
    'To send': task.toSendM3,
  };
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Figure value={`${task.progressPct}%`} unit="delivered" />
        <StatusPill {...taskStatusStyles[task.status]} />
      </View>
      <ProgressBar
        label="Delivered"
        value={task.deliveredM3}
        secondaryValue={task.producedM3}
        max={task.orderedM3}
      />
      <View style={styles.row}>
        {Object.entries(volumesByLabel).map(([label, volumeM3]) => (
          <Figure key={label} size="small" value={formatNumber(volumeM3)} unit="m³" label={label} />
        ))}
      </View>
      <View style={styles.tags}>
        <StatusPill label={task.grade} />
        <StatusPill label={`Slump ${task.slumpMm} mm`} />
        {task.pump && <StatusPill label="Pump" />}
        <StatusPill label={task.plantName} />
        <StatusPill icon="time-outline" label={formatDateTime(task.requiredAt, timeZone)} />
        {task.loadIntervalMinutes !== null && (
          <StatusPill label={`A truck every ${task.loadIntervalMinutes} min`} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
