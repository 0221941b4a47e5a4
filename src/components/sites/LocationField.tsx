import { useState, type ReactElement } from 'react';
import { mixed, type MixedSchema } from 'yup';

import type { Plant } from '../../types/api';
import type { Coordinates } from '../../types/map';
import { formatLatLng } from '../../utils/sites/coordinateInput';
import { MapPreview } from '../map/MapPreview';
import { Sheet, useFormField, ValueBox } from '../ui';
import { LocationPicker, type LocationFeatures } from './LocationPicker';

export const locationSchema: MixedSchema<Coordinates> = mixed<Coordinates>().required(
  'Pick the location on the map',
);

interface LocationFieldProps {
  name: string;
  label: string;
  radiusM: number;
  plants: Plant[];
  getFeatures: (point: Coordinates) => LocationFeatures;
}

/** Holds `Coordinates`, or null until they are picked. */
export function LocationField({
  name,
  label,
  radiusM,
  plants,
  getFeatures,
}: LocationFieldProps): ReactElement {
  const { value: point, error, onChange } = useFormField<Coordinates | null>(name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = point && formatLatLng(point);
  return (
    <>
      <ValueBox
        label={label}
        text={text}
        placeholder="Pick on the map"
        icon="map-outline"
        error={error}
        onPress={() => setIsPickerOpen(true)}
      />
      {point && (
        <MapPreview
          label={`${label} on the map`}
          focus={[point]}
          focusKey={`${text} ${radiusM}`}
          minSpanM={radiusM * 3}
          action={{ label: 'Move the pin', onPress: () => setIsPickerOpen(true) }}
          {...getFeatures(point)}
        />
      )}
      <Sheet
        isVisible={isPickerOpen}
        title={label}
        subtitle="Tap the map, or paste a link."
        isFullHeight
        isScrollable={false}
        onClose={() => setIsPickerOpen(false)}
      >
        <LocationPicker
          initialPoint={point}
          plants={plants}
          getFeatures={getFeatures}
          onConfirm={(pickedPoint) => {
            onChange(pickedPoint);
            setIsPickerOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
