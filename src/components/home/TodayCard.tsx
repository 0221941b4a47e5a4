import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import type { DayVolumes, HomeSummary } from '../../types/api';
import { formatCalendarDate } from '../../utils/dateFormat';
import { formatNumber, formatVolume, formatVolumeProgress } from '../../utils/numberFormat';
import { AppText, Card, Figure, Icon, ProgressBar } from '../ui';

function describeProgress({ orderedM3, producedM3, deliveredM3 }: DayVolumes): string {
  if (orderedM3 === 0) return 'Nothing is ordered for today';
  const delivered = `${formatVolumeProgress(deliveredM3, orderedM3)} delivered`;
  return producedM3 > deliveredM3
    ? `${delivered} · ${formatVolume(producedM3 - deliveredM3)} on the way`
    : delivered;
}

export function TodayCard({ summary: { date, tasks } }: { summary: HomeSummary }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Tasks')} style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="cardTitle" weight="bold" style={styles.title}>
          Today’s tasks
        </AppText>
        <AppText variant="caption" color="muted">
          {formatCalendarDate(date, 'EEE d MMM')}
        </AppText>
        <Icon name="chevron-forward" size={16} color={colors.muted} />
      </View>
      <View style={styles.figures}>
        <Figure
          value={formatNumber(tasks.plannedM3)}
          unit="m³"
          label="Planned"
          style={styles.figure}
        />
        <Figure
          value={formatNumber(tasks.activeM3)}
          unit="m³"
          label="Active"
          style={styles.figure}
        />
        <Figure value={formatNumber(tasks.doneM3)} unit="m³" label="Done" style={styles.figure} />
      </View>
      <ProgressBar
        label="Delivered today"
        value={tasks.deliveredM3}
        secondaryValue={tasks.producedM3}
        max={tasks.orderedM3}
      />
      <AppText variant="small" color="muted">
        {describeProgress(tasks)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  title: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1 },
});
