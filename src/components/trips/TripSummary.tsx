import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../hooks/useTimeZone';
import { spacing } from '../../theme';
import type { Trip } from '../../types/api';
import { formatTime } from '../../utils/dateFormat';
import { formatNumber } from '../../utils/numberFormat';
import {
  concreteAgeTones,
  formatTripDay,
  getAgeOnBoard,
  tripStatusStyles,
} from '../../utils/trips/tripStatus';
import { AppText, Card, Figure, StatusPill } from '../ui';
import { ConcreteAgeNotice } from './ConcreteAgeNotice';
import { StageBar } from './StageBar';

export function TripSummary({ trip }: { trip: Trip }): ReactElement {
  const timeZone = useTimeZone();
  const { task, concreteAge, estimatedArrivalAt } = trip;
  const ageOnBoard = getAgeOnBoard(trip);
  const ageTone = concreteAge ? concreteAgeTones[concreteAge.level] : undefined;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.load}>
          <Figure value={formatNumber(trip.loadM3)} unit="m³" />
          <AppText weight="semibold">{task.grade}</AppText>
        </View>
        <StatusPill {...tripStatusStyles[trip.status]} />
      </View>
      {trip.status !== 'cancelled' && <StageBar status={trip.status} />}
      <View style={styles.figures}>
        <Figure size="small" value={task.slumpMm} unit="mm" label="Slump" />
        <Figure size="small" value={task.pump ? 'Yes' : 'No'} label="Pump" />
        {concreteAge && (
          <Figure
            size="small"
            value={concreteAge.minutes}
            unit="min"
            tone={ageTone}
            label={ageOnBoard ? 'Concrete age' : 'Age when unloaded'}
          />
        )}
        {estimatedArrivalAt && (
          <Figure
            size="small"
            value={formatTime(estimatedArrivalAt, timeZone)}
            label="Arrives about"
          />
        )}
      </View>
      <ConcreteAgeNotice trip={trip} />
      <AppText variant="caption" color="muted">
        {`${formatTripDay(trip, timeZone)} · from ${trip.plant.name}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  load: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.sm },
});
