import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../lib/pagination.ts';
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  searchSchema,
} from '../../lib/schemas.ts';

export const siteQuerySchema = pageQuerySchema.extend({ search: searchSchema });

export const plantSchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    name: z.string(),
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: 'Plant' });

export const plantFieldsSchema = z.object({
  name: nameSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
});

export const plantPageSchema = createPageSchema(plantSchema).meta({ id: 'PlantPage' });
export const newPlantSchema = plantFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'NewPlant' });
export const plantChangesSchema = plantFieldsSchema.partial().meta({ id: 'PlantChanges' });

export const projectSchema = z
  .object({
    id: z.string(),
    companyId: z.string(),
    name: z.string(),
    customer: z.string(),
    siteLat: z.number(),
    siteLng: z.number(),
    siteRadiusM: z.number(),
  })
  .meta({ id: 'Project' });

const projectFieldsSchema = z.object({
  name: nameSchema,
  customer: createTextSchema(120).optional(),
  siteLat: latitudeSchema,
  siteLng: longitudeSchema,
  siteRadiusM: createIntegerSchema(10, 5_000).optional(),
});

export const projectPageSchema = createPageSchema(projectSchema).meta({ id: 'ProjectPage' });
export const newProjectSchema = projectFieldsSchema
  .extend({ id: idSchema.optional() })
  .meta({ id: 'NewProject' });
export const projectChangesSchema = projectFieldsSchema.partial().meta({ id: 'ProjectChanges' });

export type SiteQuery = z.infer<typeof siteQuerySchema>;
export type NewPlant = z.infer<typeof newPlantSchema>;
export type PlantChanges = z.infer<typeof plantChangesSchema>;
export type NewProject = z.infer<typeof newProjectSchema>;
export type ProjectChanges = z.infer<typeof projectChangesSchema>;
