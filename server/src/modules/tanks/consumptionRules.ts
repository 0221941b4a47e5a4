import type { TankReadingRow } from '../../db/schema/tanks.ts';
import { getToleranceKg, toKilograms, toTonnes } from './levelRules.ts';

/** The readings that enclose a sensor error are at most this far apart. */
export const SENSOR_ERROR_WINDOW_MS = 30 * 60_000;

type RawReading = Pick<TankReadingRow, 'at' | 'rawT' | 'sensorRevision'>;
type Consumption = Pick<TankReadingRow, 'referenceT' | 'cumulativeConsumptionT'>;

type Level = Pick<RawReading, 'rawT'>;

function isJump(first: Level, second: Level, capacityT: number): boolean {
  return Math.abs(toKilograms(first.rawT) - toKilograms(second.rawT)) > toKilograms(capacityT) / 10;
}

/** A sensor error ends with a jump, so readings that follow `previous` without one reveal none. */
export function hasJump(previous: Level, readings: Level[], capacityT: number): boolean {
  return readings.some((reading, index) =>
    isJump(readings[index - 1] ?? previous, reading, capacityT),
  );
}

/**
 * Finds runs of readings that lie more than 10% of the capacity away from both enclosing readings,
 * where those two agree within 10% and are within the window of each other.
 */
function findSensorErrors(readings: RawReading[], capacityT: number): Set<RawReading> {
  const sensorErrors = new Set<RawReading>();
  for (const [openingIndex, opening] of readings.entries()) {
    const run: RawReading[] = [];
    for (let index = openingIndex + 1; ; index++) {
      const reading = readings[index];
      if (reading?.sensorRevision !== opening.sensorRevision) break;
      if (reading.at.getTime() - opening.at.getTime() > SENSOR_ERROR_WINDOW_MS) break;
      if (!isJump(reading, opening, capacityT)) {
        if (run.every((enclosed) => isJump(enclosed, reading, capacityT)))
          run.forEach((enclosed) => sensorErrors.add(enclosed));
        break;
      }
      run.push(reading);
    }
  }
  return sensorErrors;
}

function applyReading(previous: Consumption, rawT: number, capacityT: number): Consumption {
  const dropKg = toKilograms(previous.referenceT) - toKilograms(rawT);
  const isNoise = dropKg <= 0 && -dropKg <= getToleranceKg(capacityT);
  const cumulativeKg = toKilograms(previous.cumulativeConsumptionT) + Math.max(dropKg, 0);
  return {
    referenceT: isNoise ? previous.referenceT : rawT,
    cumulativeConsumptionT: toTonnes(cumulativeKg),
  };
}

function hasConsumption(
  reading: Partial<Consumption>,
  expected: Consumption,
): reading is Consumption {
  return (
    reading.referenceT === expected.referenceT &&
    reading.cumulativeConsumptionT === expected.cumulativeConsumptionT
  );
}

/**
 * Computes the reference level and cumulative consumption of each of `readings`, which continue
 * `precedingReadings`, and returns those whose values are new or changed. Both lists are in time
 * order, and `precedingReadings` must cover `SENSOR_ERROR_WINDOW_MS` before `readings` if
 * those have a jump.
 */
export function accumulateConsumption<Reading extends RawReading & Partial<Consumption>>(
  precedingReadings: (RawReading & Consumption)[],
  readings: Reading[],
  capacityT: number,
): (Reading & Consumption)[] {
  const sensorErrors = findSensorErrors([...precedingReadings, ...readings], capacityT);
  let previous = precedingReadings.at(-1);

  function getConsumption(reading: RawReading): Consumption {
    const cumulativeConsumptionT = previous?.cumulativeConsumptionT ?? 0;
    if (previous?.sensorRevision !== reading.sensorRevision)
      return { referenceT: reading.rawT, cumulativeConsumptionT };
    if (sensorErrors.has(reading))
      return { referenceT: previous.referenceT, cumulativeConsumptionT };
    return applyReading(previous, reading.rawT, capacityT);
  }

  const changedReadings: (Reading & Consumption)[] = [];
  for (const reading of readings) {
    const consumption = getConsumption(reading);
    if (hasConsumption(reading, consumption)) {
      previous = reading;
    } else {
      const changedReading = { ...reading, ...consumption };
      changedReadings.push(changedReading);
      previous = changedReading;
    }
  }
  return changedReadings;
}
