import { z } from 'zod';
import { sanitizeText } from '../../../lib/schemas.ts';

// Trackers retry a refused request forever, so a field of the wrong type counts as not sent.
export const lenientNumberSchema = z.number().optional().catch(undefined);
export const lenientBooleanSchema = z.boolean().optional().catch(undefined);
export const lenientTextSchema = z
  .union([z.string(), z.number(), z.boolean()])
  .transform((value) => sanitizeText(String(value)) || undefined)
  .optional()
  .catch(undefined);
