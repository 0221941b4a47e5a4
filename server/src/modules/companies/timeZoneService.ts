import { setImmediate } from 'node:timers/promises';
import { getCurrentName } from './timeZoneRules.ts';

interface TimeZone {
  id: string;
  name: string;
}

/** "China Standard Time" for Asia/Shanghai, so that a zone can be found without knowing its city. */
function getGenericName(timeZone: string): string {
  const parts = new Intl.DateTimeFormat('en', {
    timeZone,
    timeZoneName: 'longGeneric',
  }).formatToParts();
  return parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}

async function buildTimeZoneList(): Promise<TimeZone[]> {
  const timeZones: TimeZone[] = [];
  for (const id of Intl.supportedValuesOf('timeZone')) {
    timeZones.push({ id: getCurrentName(id), name: getGenericName(id) });
    // Building about 400 formatters in one go would block every other request for 100 ms.
    await setImmediate();
  }
  return [...timeZones, { id: 'UTC', name: 'Coordinated Universal Time' }];
}

let timeZoneList: Promise<TimeZone[]> | undefined;

export function listTimeZones(): Promise<TimeZone[]> {
  return (timeZoneList ??= buildTimeZoneList());
}
