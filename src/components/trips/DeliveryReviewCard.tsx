import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useReviewDelivery } from '../../hooks/trips/useTrips';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTimeZone } from '../../hooks/useTimeZone';
import { spacing } from '../../theme';
import type { Trip } from '../../types/api';
import { formatTime } from '../../utils/dateFormat';
import { formatVolume } from '../../utils/numberFormat';
import { Button, Card, Notice, OFFLINE_REASON } from '../ui';

/** For a cancelled trip whose driver reported Unloaded at `unloadedAt`. */
export function DeliveryReviewCard({
  trip,
  unloadedAt,
}: {
  trip: Trip;
  unloadedAt: string;
}): ReactElement {
  const timeZone = useTimeZone();
  const runAction = useConfirmedAction();
  const review = useReviewDelivery(trip.id);
  const isOnline = useIsOnline();
  const isDisabled = !isOnline || review.isPending;
  const load = formatVolume(trip.loadM3);

  const submitReview = (isDelivered: boolean): Promise<void> =>
    runAction({
      confirmation: {
        title: isDelivered ? 'Record as delivered?' : 'Keep it cancelled?',
        message: `The ${load} ${isDelivered ? 'will' : 'won’t'} count as delivered to ${trip.site.name}. This can’t be undone.`,
        confirmLabel: isDelivered ? 'Record as delivered' : 'Keep cancelled',
      },
      sendRequest: () => review.mutateAsync({ isDelivered }),
      successMessage: isDelivered ? `${load} recorded as delivered` : 'The trip stays cancelled',
    });

  return (
    <Card style={styles.card}>
      <Notice
        tone="amber"
        title="Was this load delivered?"
        message={`The trip was cancelled, but it was marked unloaded at ${formatTime(unloadedAt, timeZone)}.`}
      />
      <Button
        label="Record as delivered"
        isDisabled={isDisabled}
        onPress={() => void submitReview(true)}
      />
      <Button
        label="Keep cancelled"
        variant="secondary"
        isDisabled={isDisabled}
        disabledReason={isOnline ? undefined : OFFLINE_REASON}
        onPress={() => void submitReview(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
