import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { object, string, type InferType } from 'yup';

import { useAllPlants } from '../../hooks/sites/usePlants';
import type { NewProjectInput, Project } from '../../types/api';
import type { Coordinates } from '../../types/map';
import { createNumberSchema, toNumberInput } from '../../utils/numberInput';
import { createSiteCircle, createSiteMarker } from '../map/mapFeatures';
import { NumberField, TextField } from '../ui';
import { LocationField, locationSchema } from './LocationField';
import type { LocationFeatures } from './LocationPicker';

const DEFAULT_RADIUS_M = 200;

interface ProjectValues {
  name: string;
  customer: string;
  location: Coordinates | null;
  siteRadiusM: string;
}

const radiusSchema = createNumberSchema({
  requiredMessage: 'Enter the radius',
  min: 10,
  max: 5_000,
  decimalPlaces: 0,
  unit: 'm',
});

export const projectSchema = object({
  name: string().trim().required('Enter the project’s name'),
  customer: string().trim().default(''),
  location: locationSchema,
  siteRadiusM: radiusSchema,
});

export function toProjectValues(project?: Project): ProjectValues {
  return {
    name: project?.name ?? '',
    customer: project?.customer ?? '',
    location: project ? { lat: project.siteLat, lng: project.siteLng } : null,
    siteRadiusM: toNumberInput(project?.siteRadiusM ?? DEFAULT_RADIUS_M),
  };
}

export function toProjectInput({
  location,
  ...fields
}: InferType<typeof projectSchema>): NewProjectInput {
  return { ...fields, siteLat: location.lat, siteLng: location.lng };
}

export function ProjectNameFields(): ReactElement {
  return (
    <>
      <TextField name="name" label="Project name" autoCapitalize="words" />
      <TextField name="customer" label="Customer (optional)" autoCapitalize="words" />
    </>
  );
}

export function ProjectSiteFields(): ReactElement {
  const { data: plants = [] } = useAllPlants();
  const radiusText = useFormikContext<ProjectValues>().values.siteRadiusM;
  const siteRadiusM = radiusSchema.isValidSync(radiusText)
    ? radiusSchema.cast(radiusText)
    : DEFAULT_RADIUS_M;

  const getSiteFeatures = ({ lat, lng }: Coordinates): LocationFeatures => {
    const site = { id: 'picked', name: 'Site', siteLat: lat, siteLng: lng, siteRadiusM };
    return { markers: [createSiteMarker(site)], circles: [createSiteCircle(site)] };
  };

  return (
    <>
      <LocationField
        name="location"
        label="Site location"
        radiusM={siteRadiusM}
        plants={plants}
        getFeatures={getSiteFeatures}
      />
      <NumberField
        name="siteRadiusM"
        label="Site radius"
        suffix="m"
        isInteger
        hint="A truck inside this circle is marked as arrived."
      />
    </>
  );
}
