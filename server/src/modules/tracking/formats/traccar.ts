import { z } from 'zod';
import { isStationary, validateFixTime } from '../fixRules.ts';
import { trackerIdSchema, type TrackerFix } from '../schemas.ts';
import { lenientBooleanSchema, lenientNumberSchema, lenientTextSchema } from './fields.ts';
import { parseTimestamp, toKmh } from './units.ts';

export const traccarForwardSchema = z.object({
  device: z.object({ uniqueId: trackerIdSchema }),
  position: z.object({
    fixTime: lenientTextSchema,
    deviceTime: lenientTextSchema,
    valid: lenientBooleanSchema,
    latitude: lenientNumberSchema,
    longitude: lenientNumberSchema,
    speed: lenientNumberSchema.describe('Knots'),
    course: lenientNumberSchema,
    accuracy: lenientNumberSchema,
    attributes: z.object({ ignition: lenientBooleanSchema }).optional().catch(undefined),
  }),
});

export function parseTraccarForward(
  { device, position }: z.infer<typeof traccarForwardSchema>,
  now: Date,
): TrackerFix {
  const speedKmh = toKmh(position.speed, 'knots');
  const fixTime = parseTimestamp(position.fixTime ?? '');
  const deviceTime = validateFixTime(parseTimestamp(position.deviceTime ?? ''), now);
  // Traccar forwards a heartbeat as the previous fix with a later deviceTime.
  const isHeartbeat = deviceTime instanceof Date && deviceTime > fixTime && isStationary(speedKmh);
  return {
    trackerId: device.uniqueId,
    at: isHeartbeat ? deviceTime : fixTime,
    lat: position.latitude,
    lng: position.longitude,
    speedKmh,
    headingDeg: position.course,
    // Traccar writes an unknown accuracy as 0.
    accuracyM: position.accuracy || null,
    ignition: position.attributes?.ignition,
    isValid: position.valid,
  };
}
