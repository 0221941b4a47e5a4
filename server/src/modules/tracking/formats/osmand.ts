import { z } from 'zod';
import { refuseInput } from '../../../lib/refusal.ts';
import type { ReportedFix } from '../fixRules.ts';
import type { TrackerFix } from '../schemas.ts';
import { lenientBooleanSchema, lenientNumberSchema, lenientTextSchema } from './fields.ts';
import { parseTimestamp, toKmh } from './units.ts';

export const osmandParametersSchema = z.object({
  id: lenientTextSchema,
  deviceid: lenientTextSchema,
  lat: lenientTextSchema,
  lon: lenientTextSchema,
  location: lenientTextSchema.describe('"lat,lon"'),
  timestamp: lenientTextSchema.describe('Epoch seconds or milliseconds, or a date and time'),
  speed: lenientTextSchema.describe('Knots'),
  bearing: lenientTextSchema,
  heading: lenientTextSchema,
  accuracy: lenientTextSchema,
  valid: lenientTextSchema,
  ignition: lenientTextSchema,
});

const osmandJsonSchema = z.object({
  device_id: lenientTextSchema,
  location: z.object({
    timestamp: lenientTextSchema,
    coords: z
      .object({
        latitude: lenientNumberSchema,
        longitude: lenientNumberSchema,
        speed: lenientNumberSchema.describe('Metres per second; negative means unknown'),
        heading: lenientNumberSchema,
        accuracy: lenientNumberSchema,
      })
      .optional()
      .catch(undefined),
    extras: z.object({ ignition: lenientBooleanSchema }).optional().catch(undefined),
  }),
});

/** Older clients post their parameters in the query, with an empty body. */
export const osmandBodySchema = z.union([osmandJsonSchema, osmandParametersSchema]).nullish();

type OsmandParameters = z.infer<typeof osmandParametersSchema>;
type OsmandJson = z.infer<typeof osmandJsonSchema>;
type OsmandBody = z.infer<typeof osmandBodySchema>;

const BOOLEAN_BY_TEXT = new Map([
  ['true', true],
  ['1', true],
  ['false', false],
  ['0', false],
]);

function parseNumber(text: string | undefined): number | undefined {
  return text ? Number(text) : undefined;
}

function parseBoolean(text = ''): boolean | undefined {
  return BOOLEAN_BY_TEXT.get(text.toLowerCase());
}

function readParameters(parameters: OsmandParameters, now: Date): ReportedFix {
  const [lat = parameters.lat, lon = parameters.lon] = parameters.location?.split(',') ?? [];
  return {
    at: parameters.timestamp ? parseTimestamp(parameters.timestamp) : now,
    lat: parseNumber(lat),
    lng: parseNumber(lon),
    speedKmh: toKmh(parseNumber(parameters.speed), 'knots'),
    headingDeg: parseNumber(parameters.bearing ?? parameters.heading),
    accuracyM: parseNumber(parameters.accuracy),
    ignition: parseBoolean(parameters.ignition),
    isValid: parseBoolean(parameters.valid),
  };
}

function readJson({ location: { timestamp, coords, extras } }: OsmandJson, now: Date): ReportedFix {
  return {
    at: timestamp ? parseTimestamp(timestamp) : now,
    lat: coords?.latitude,
    lng: coords?.longitude,
    speedKmh: toKmh(coords?.speed, 'metersPerSecond'),
    headingDeg: coords?.heading,
    accuracyM: coords?.accuracy,
    ignition: extras?.ignition,
  };
}

function isJsonBody(body: OsmandBody): body is OsmandJson {
  return !!body && typeof body.location === 'object';
}

function requireTrackerId(trackerId: string | undefined): string {
  if (trackerId === undefined) throw refuseInput('id', 'Send the tracker ID as id or device_id.');
  return trackerId;
}

export function parseOsmandRequest(
  query: OsmandParameters,
  body: OsmandBody,
  now: Date,
): TrackerFix {
  if (isJsonBody(body)) {
    const trackerId = requireTrackerId(body.device_id ?? query.id);
    return { trackerId, allowsHeartbeat: true, ...readJson(body, now) };
  }
  const parameters = body ? { ...query, ...body } : query;
  const trackerId = requireTrackerId(parameters.id ?? parameters.deviceid);
  return { trackerId, allowsHeartbeat: true, ...readParameters(parameters, now) };
}
