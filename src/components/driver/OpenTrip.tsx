import type { ReactElement } from 'react';

import type { TripStage } from '../../types/api';
import {
  canAddSignature,
  hasPassedStage,
  type TripProgress,
} from '../../utils/driver/tripProgress';
import { ConcreteAgeNotice } from '../trips/ConcreteAgeNotice';
import { Notice } from '../ui';
import { DeliveryDetails } from './DeliveryDetails';
import { DriverTimeline } from './DriverTimeline';
import { LocationCard } from './LocationCard';
import { SignatureCard } from './SignatureCard';

interface OpenTripProps {
  progress: TripProgress;
  onSkip: (stage: TripStage) => void;
}

export function OpenTrip({ progress, onSkip }: OpenTripProps): ReactElement {
  const { trip, nextStage } = progress;
  const isUnloaded = hasPassedStage(progress, 'unloaded');
  const isBoundForSite = hasPassedStage(progress, 'loaded') && !isUnloaded;
  const destination = isBoundForSite ? { ...trip.site, name: 'the site' } : trip.plant;
  return (
    <>
      {nextStage === 'loaded' && <Notice icon="business" message={`Load at ${trip.plant.name}`} />}
      {!isUnloaded && <ConcreteAgeNotice trip={trip} />}
      {canAddSignature(progress) && <SignatureCard trip={trip} />}
      <DriverTimeline progress={progress} onSkip={onSkip} />
      <LocationCard destination={destination} />
      <DeliveryDetails trip={trip} />
    </>
  );
}
