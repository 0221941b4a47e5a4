import { string } from 'yup';

/** Casts an empty text or select field to null. */
export const optionalTextSchema = string()
  .trim()
  .transform((text: string | null) => text || null)
  .defined()
  .nullable()
  .default(null);
