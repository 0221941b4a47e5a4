import { addMinutes } from 'date-fns';
import { trips } from '../../../src/db/schema/dispatch.ts';
import { countDaysBetween, getStartOfDate } from '../../../src/lib/calendar.ts';
import { addVolumes } from '../../../src/modules/dispatch/volumeRules.ts';
import { buildTrip, getStageMinutes, insertPour, type SeedScope } from './pours.ts';

const START_HOURS = [7, 9.5, 13];
const GRADES = ['C30', 'C25', 'C30', 'C40', 'C35', 'C30', 'C20'];
const POUR_PARTS = [
  'Footings',
  'Ground slab',
  'Columns',
  'Core walls',
  'Deck',
  'Ramp',
  'Stairs',
  'Piles',
];
const LOAD_INTERVAL_MINUTES = 20;

function pickItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`Cannot pick index=${index} from an empty list`);
  return item;
}

/** Adds three completed pours, which depend only on `date`. */
export async function seedPastDay(scope: SeedScope, date: string): Promise<void> {
  const dayStart = getStartOfDate(date, scope.company.timeZone);
  const dayNumber = countDaysBetween('2020-01-01', date);

  for (const [pourIndex, startHour] of START_HOURS.entries()) {
    const variant = dayNumber * 5 + pourIndex * 3 + (dayNumber % 4) * pourIndex;
    const plant = pickItem(scope.plants, pourIndex + 1);
    const plantFleet = scope.fleet.filter((vehicle) => vehicle.plantId === plant.id);
    if (plantFleet.length === 0) continue;
    const crew = Array.from({ length: 2 + (variant % 7) }, (_, index) =>
      pickItem(plantFleet, variant + index),
    );
    const requiredAt = addMinutes(dayStart, startHour * 60);
    const project = pickItem(scope.projects, dayNumber + pourIndex * 2);
    const { task, travelMinutes } = await insertPour(scope, plant, project, {
      grade: pickItem(GRADES, variant + dayNumber),
      pourPart: pickItem(POUR_PARTS, variant),
      orderedM3: addVolumes(...crew.map((vehicle) => vehicle.capacityM3)),
      slumpMm: 100 + 20 * (variant % 5),
      pump: variant % 3 === 0,
      requiredAt,
      status: 'completed',
      createdAt: dayStart,
    });
    await scope.tx.insert(trips).values(
      crew.map((vehicle, index) =>
        buildTrip(task, vehicle, {
          assignedAt: addMinutes(requiredAt, index * LOAD_INTERVAL_MINUTES - travelMinutes - 10),
          status: 'returned',
          stageMinutes: getStageMinutes(
            travelMinutes + (index % 3) - 1,
            3 + ((variant + index) % 6),
          ),
        }),
      ),
    );
  }
}
