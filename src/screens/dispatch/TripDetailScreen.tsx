import type { ReactElement, ReactNode } from 'react';

import { DeliveryReviewCard } from '../../components/trips/DeliveryReviewCard';
import { SignaturePhoto } from '../../components/trips/SignaturePhoto';
import { TripActionMenu } from '../../components/trips/TripActionMenu';
import { TripLinks } from '../../components/trips/TripLinks';
import { TripSummary } from '../../components/trips/TripSummary';
import { TripTimeline } from '../../components/trips/TripTimeline';
import { Button, DetailScaffold, Notice, OFFLINE_REASON, SectionHeader } from '../../components/ui';
import { useHasPermission } from '../../context/session';
import { useAdvanceTrip } from '../../hooks/trips/useAdvanceTrip';
import { useTrip } from '../../hooks/trips/useTrips';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Trip, TripStage } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { formatVolume } from '../../utils/numberFormat';
import { isDelivered, tripStatusStyles } from '../../utils/trips/tripStatus';

function NotSeenNotice({ phone }: { phone: string | null }): ReactElement {
  const callPhone = useCallPhone();
  return (
    <Notice
      tone="amber"
      icon="eye-off"
      message="Not seen by driver"
      action={phone ? { label: 'Call driver', onPress: () => callPhone(phone) } : undefined}
    />
  );
}

/** A dispatcher tells trips apart by the truck, and a driver by the site. */
function getHeading(
  trip: Trip | undefined,
  canDispatch: boolean,
): { title: string; subtitle?: string } {
  if (!trip) return { title: 'Trip' };
  const { vehicle, site, driver, task } = trip;
  return canDispatch
    ? { title: vehicle.plate, subtitle: `${site.name} · ${driver.name}` }
    : { title: site.name, subtitle: [vehicle.plate, task.pourPart].filter(Boolean).join(' · ') };
}

function describeAdvance({ driver, loadM3, status }: Trip, stage: TripStage): string {
  const delivery =
    isDelivered(stage) && !isDelivered(status)
      ? `, and the ${formatVolume(loadM3)} will count as delivered`
      : '';
  return `This records it now, on behalf of ${driver.name}${delivery}. It can’t be undone.`;
}

/** Dispatchers can act on the trip. Its driver sees it read-only. */
export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>): ReactElement {
  const { tripId } = route.params;
  const query = useTrip(tripId);
  const canDispatch = useHasPermission('dispatch');
  const isOnline = useIsOnline();
  const { advanceTrip, isAdvancing } = useAdvanceTrip(tripId, query.data?.vehicle.plate ?? '');

  const markStage = (trip: Trip, stage: TripStage): void =>
    void advanceTrip(stage, describeAdvance(trip, stage));

  const renderFooter = (trip: Trip): ReactNode => {
    const { nextStage } = trip;
    if (!canDispatch || nextStage === null) return null;
    return (
      <Button
        label={`Mark ${tripStatusStyles[nextStage].label.toLowerCase()}`}
        isLoading={isAdvancing}
        disabledReason={isOnline ? undefined : OFFLINE_REASON}
        onPress={() => markStage(trip, nextStage)}
      />
    );
  };

  return (
    <DetailScaffold
      {...getHeading(query.data, canDispatch)}
      headerActions={canDispatch && query.data && <TripActionMenu trip={query.data} />}
      query={query}
      renderFooter={renderFooter}
    >
      {(trip) => (
        <>
          {canDispatch && trip.refusedUnloadedAt && (
            <DeliveryReviewCard trip={trip} unloadedAt={trip.refusedUnloadedAt} />
          )}
          {canDispatch && ['assigned', 'loaded'].includes(trip.status) && trip.seenAt === null && (
            <NotSeenNotice phone={trip.driver.phone} />
          )}
          {trip.cancelReason ? (
            <Notice
              tone="grey"
              icon="close-circle"
              title="Why it was cancelled"
              message={trip.cancelReason}
            />
          ) : null}
          <TripSummary trip={trip} />
          <TripTimeline
            trip={trip}
            onStagePress={canDispatch && isOnline ? (stage) => markStage(trip, stage) : undefined}
          />
          {trip.signaturePhotoUrl ? (
            <>
              <SectionHeader title="Signature" />
              <SignaturePhoto trip={trip} photoUrl={trip.signaturePhotoUrl} />
            </>
          ) : null}
          {canDispatch && <TripLinks trip={trip} />}
        </>
      )}
    </DetailScaffold>
  );
}
