import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import type { Plant } from '../../types/api';
import type { Coordinates, MapSurfaceProps } from '../../types/map';
import { formatLatLng, parseCoordinateInput } from '../../utils/sites/coordinateInput';
import { AppMap } from '../map/AppMap';
import { createPlantMarker } from '../map/mapFeatures';
import { Button, TextBox } from '../ui';

const POINT_SPAN_M = 1_500;
const PLANT_AREA_SPAN_M = 12_000;

export type LocationFeatures = Pick<MapSurfaceProps, 'markers' | 'circles'>;

interface LocationPickerProps {
  initialPoint: Coordinates | null;
  /** Shown for orientation. The map opens on them while there is no point. */
  plants: Plant[];
  getFeatures: (point: Coordinates) => LocationFeatures;
  onConfirm: (point: Coordinates) => void;
}

/** The content of a sheet, in which a point is tapped on the map or pasted as text. */
export function LocationPicker({
  initialPoint,
  plants,
  getFeatures,
  onConfirm,
}: LocationPickerProps): ReactElement {
  const [text, setText] = useState(initialPoint ? formatLatLng(initialPoint) : '');
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  // A tap must not move the camera, so only typed text changes the focus.
  const [focusPoint, setFocusPoint] = useState(initialPoint);
  const { coordinates: point, error } = parseCoordinateInput(text);
  const features = point && getFeatures(point);

  const changeText = (nextText: string): void => {
    const isPaste = nextText.length > text.length + 1;
    setText(nextText);
    setIsErrorVisible(isPaste);
    setFocusPoint(parseCoordinateInput(nextText).coordinates ?? focusPoint);
  };
  const pickPoint = (pressedPoint: Coordinates): void => {
    Keyboard.dismiss();
    setText(formatLatLng(pressedPoint));
  };

  return (
    <View style={styles.content}>
      <TextBox
        label="Coordinates or map link"
        placeholder="Paste or type here"
        icon="location-outline"
        value={text}
        error={isErrorVisible ? error : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={2_000}
        selectTextOnFocus
        returnKeyType="done"
        onChange={changeText}
        onSubmitEditing={() => setIsErrorVisible(true)}
      />
      <View style={styles.map}>
        <AppMap
          label="Map. Tap to set the location"
          focus={focusPoint ? [focusPoint] : plants}
          focusKey={focusPoint ? formatLatLng(focusPoint) : plants.length}
          minSpanM={focusPoint ? POINT_SPAN_M : PLANT_AREA_SPAN_M}
          markers={[...plants.map(createPlantMarker), ...(features?.markers ?? [])]}
          circles={features?.circles}
          onPress={pickPoint}
        />
      </View>
      <Button
        label="Use this location"
        isDisabled={text.trim() === ''}
        onPress={() => (point ? onConfirm(point) : setIsErrorVisible(true))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.xl },
  map: { flex: 1, overflow: 'hidden', borderRadius: radii.card },
});
