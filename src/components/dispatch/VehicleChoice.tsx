import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TripOptions } from '../../hooks/dispatch/useBoard';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import type { VehicleCandidate } from '../../types/api';
import { formatShortDuration, getElapsedMinutes } from '../../utils/dateFormat';
import { formatDistance, formatVolume } from '../../utils/numberFormat';
import { unavailableReasonStyles } from '../../utils/vehicles/vehicleStatus';
import { AppText, Button, Card, IconCircle, OptionSheet, StatusPill, type Option } from '../ui';

interface VehicleChoiceProps extends TripOptions {
  vehicle: VehicleCandidate;
  onChange: (vehicle: VehicleCandidate) => void;
}

export function listCandidates({
  items,
  otherVehicles,
}: TripOptions['suggestions']): VehicleCandidate[] {
  return [...items, ...otherVehicles];
}

/** Where the vehicle is, which for the suggested one is also why it is suggested. */
function describeProximity(
  vehicle: VehicleCandidate,
  { task, suggestions }: TripOptions,
  now: Date,
): string {
  const isSuggested = vehicle.id === suggestions.items[0]?.id;
  const waitingTime = formatShortDuration(getElapsedMinutes(vehicle.waitingSince, now));
  if (vehicle.distanceM === null) return `waiting ${waitingTime}, no location yet`;
  if (!vehicle.isAtPlant) {
    const distance = `${formatDistance(vehicle.distanceM)} from ${task.plantName}`;
    return isSuggested ? `nearest, ${distance}` : distance;
  }
  if (!isSuggested) return `waiting ${waitingTime} at ${task.plantName}`;
  const skipsEarlierVehicle = suggestions.otherVehicles.some(
    (other) =>
      other.unavailableReason === null &&
      other.isAtPlant &&
      other.waitingSince < vehicle.waitingSince,
  );
  return skipsEarlierVehicle
    ? `first at ${task.plantName} that takes the rest in one load`
    : `first in at ${task.plantName}`;
}

export function VehicleChoice({
  vehicle,
  onChange,
  ...tripOptions
}: VehicleChoiceProps): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isNarrow = useIsNarrowScreen();
  const now = useNow(30_000);
  const candidates = listCandidates(tripOptions.suggestions);
  const suggestedId = tripOptions.suggestions.items[0]?.id;

  const describeCandidate = (candidate: VehicleCandidate): string =>
    candidate.unavailableReason
      ? unavailableReasonStyles[candidate.unavailableReason].label
      : `${candidate.driver?.name} · ${describeProximity(candidate, tripOptions, now)}`;
  const options = candidates.map((candidate): Option<string> => ({
    value: candidate.id,
    label: `${candidate.plate} · ${formatVolume(candidate.capacityM3)}`,
    description: describeCandidate(candidate),
    icon: candidate.id === suggestedId ? 'flash' : 'mixer-truck',
    disabledReason: candidate.unavailableReason ? describeCandidate(candidate) : undefined,
  }));

  return (
    <>
      <Card isSelected style={styles.card}>
        {!isNarrow && (
          <IconCircle icon="mixer-truck" tone={vehicle.unavailableReason ? 'grey' : 'green'} />
        )}
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="cardTitle" weight="bold">
              {vehicle.plate}
            </AppText>
            {vehicle.id === suggestedId && (
              <StatusPill label="Suggested" tone="blue" icon="flash" />
            )}
          </View>
          <AppText variant="caption" color="muted" numberOfLines={3}>
            {describeCandidate(vehicle)}
          </AppText>
        </View>
        <Button
          label="Change"
          aria-label="Change truck"
          variant="text"
          size="small"
          onPress={() => setIsPickerOpen(true)}
        />
      </Card>
      <OptionSheet
        isVisible={isPickerOpen}
        title="Choose a truck"
        subtitle={`Nearest to ${tripOptions.task.plantName} first`}
        options={options}
        value={vehicle.id}
        onSelect={(vehicleId) => onChange(candidates.find(({ id }) => id === vehicleId) ?? vehicle)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
