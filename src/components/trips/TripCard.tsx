import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../hooks/useTimeZone';
import { spacing } from '../../theme';
import type { Trip } from '../../types/api';
import { formatVolume } from '../../utils/numberFormat';
import {
  concreteAgeTones,
  describeTripProgress,
  getAgeOnBoard,
  tripStatusStyles,
} from '../../utils/trips/tripStatus';
import { AppText, Card, StatusPill } from '../ui';
import { StageBar } from './StageBar';

interface TripCardProps {
  trip: Trip;
  onPress: () => void;
  /** When set, the title is the site and this text is its subtitle, instead of plate and driver. */
  siteDetail?: string;
}

export function TripCard({ trip, onPress, siteDetail }: TripCardProps): ReactElement {
  const timeZone = useTimeZone();
  const age = getAgeOnBoard(trip);
  const ageTone = age && concreteAgeTones[age.level];
  const load = formatVolume(trip.loadM3);
  return (
    <Card onPress={onPress} style={styles.card}>
      <View>
        <View style={styles.row}>
          <View style={styles.title}>
            <AppText variant="cardTitle" weight="bold" numberOfLines={2}>
              {siteDetail ? trip.site.name : trip.vehicle.plate}
            </AppText>
            {!siteDetail && (
              <AppText variant="bodySmall" color="muted">{`${trip.driver.name} · ${load}`}</AppText>
            )}
          </View>
          <StatusPill {...tripStatusStyles[trip.status]} />
        </View>
        {siteDetail ? (
          <AppText variant="caption" color="muted">{`${load} ${siteDetail}`}</AppText>
        ) : null}
      </View>
      {trip.status !== 'cancelled' && <StageBar status={trip.status} />}
      <AppText variant="caption" color="muted">
        {ageTone ? (
          <AppText
            variant="caption"
            weight="bold"
            tone={ageTone}
          >{`Concrete ${age.minutes} min old · `}</AppText>
        ) : null}
        {trip.refusedUnloadedAt ? (
          <AppText variant="caption" weight="bold" tone="amber">
            {'Reported unloaded · '}
          </AppText>
        ) : null}
        {describeTripProgress(trip, timeZone)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
