import type { ReactElement } from 'react';
import { object, string } from 'yup';

import type { Plant } from '../../types/api';
import type { Coordinates } from '../../types/map';
import { createPlantCircle, createPlantMarker, PLANT_RADIUS_M } from '../map/mapFeatures';
import { TextField } from '../ui';
import { LocationField, locationSchema } from './LocationField';
import type { LocationFeatures } from './LocationPicker';

export const plantSchema = object({
  plantName: string().trim().required('Enter the plant’s name'),
  location: locationSchema,
});

function getPlantFeatures(point: Coordinates): LocationFeatures {
  const plant = { id: 'picked', name: 'Plant', ...point };
  return { markers: [createPlantMarker(plant)], circles: [createPlantCircle(plant)] };
}

export function PlantFormFields({ otherPlants = [] }: { otherPlants?: Plant[] }): ReactElement {
  return (
    <>
      <TextField name="plantName" label="Plant name" autoCapitalize="words" maxLength={120} />
      <LocationField
        name="location"
        label="Plant location"
        radiusM={PLANT_RADIUS_M}
        plants={otherPlants}
        getFeatures={getPlantFeatures}
      />
    </>
  );
}
