import type { ReactElement } from 'react';

import type { Customer } from '../../types/api';
import { formatCount, formatNumber } from '../../utils/numberFormat';
import { getTimeZoneCity } from '../../utils/timeZone';
import { AppText, StatusPill } from '../ui';
import { DeskListCard } from './DeskListCard';

const GOOD_RATING = 4;
const POOR_RATING = 2;

export function CustomerCard({
  customer,
  onPress,
}: {
  customer: Customer;
  onPress: () => void;
}): ReactElement {
  const { name, timeZone, vehicleCount, recentRatings } = customer;
  const pills = recentRatings.map(({ id, rating }) => (
    <StatusPill
      key={id}
      icon="star"
      label={formatNumber(rating)}
      tone={rating >= GOOD_RATING ? 'green' : rating > POOR_RATING ? 'amber' : 'red'}
    />
  ));
  return (
    <DeskListCard name={name} pills={pills.length > 0 && pills} onPress={onPress}>
      <AppText variant="bodySmall" color="muted" numberOfLines={1}>
        {formatCount(vehicleCount, 'truck')} · {getTimeZoneCity(timeZone)} time
      </AppText>
    </DeskListCard>
  );
}
