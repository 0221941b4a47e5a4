import type { Tone } from '../../theme';
import type { Board } from '../../types/api';
import { concreteAgeTones, getAgeOnBoard } from '../trips/tripStatus';

export interface BoardAlert {
  plate: string;
  problem: string;
  tone: Tone;
  subject: { vehicleId: string } | { tripId: string };
}

function listAgeAlerts({ vehicles }: Board): BoardAlert[] {
  return vehicles
    .flatMap(({ id, plate, trip }) => {
      const age = trip && !trip.isBackWithoutUnloaded ? getAgeOnBoard(trip) : null;
      const tone = age && concreteAgeTones[age.level];
      return tone ? [{ id, plate, tone, minutes: age.minutes }] : [];
    })
    .sort((first, second) => second.minutes - first.minutes)
    .map(({ id, plate, tone, minutes }) => ({
      plate,
      problem: `concrete is ${minutes} min old`,
      tone,
      subject: { vehicleId: id },
    }));
}

/** Questions that one tap settles come first, so that a lasting age warning cannot hide them. */
export function listBoardAlerts(board: Board): BoardAlert[] {
  const reviewAlerts = board.tripsToReview.map(({ id, vehicle }): BoardAlert => ({
    plate: vehicle.plate,
    problem: 'unloaded a cancelled trip',
    tone: 'amber',
    subject: { tripId: id },
  }));
  const returnAlerts = board.vehicles
    .filter(({ trip }) => trip?.isBackWithoutUnloaded)
    .map(({ id, plate }): BoardAlert => ({
      plate,
      problem: 'back, but not marked unloaded',
      tone: 'amber',
      subject: { vehicleId: id },
    }));
  return [...reviewAlerts, ...returnAlerts, ...listAgeAlerts(board)];
}
