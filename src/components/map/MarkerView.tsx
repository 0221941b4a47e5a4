import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  getMarkerColor,
  getTranslucentColor,
  mapColors,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../theme';
import type { MapMarker } from '../../types/map';
import { AppText, Icon } from '../ui';

export const PIN_SIZE = sizes.touchTarget + 4;
/** The distance on screen within which markers merge into a cluster. */
export const CLUSTER_RADIUS = PIN_SIZE;
const LABEL_HEIGHT = 20;
const MAX_LABEL_WIDTH = 132;

export function getMarkerHeight(marker: MapMarker): number {
  return marker.label ? PIN_SIZE + LABEL_HEIGHT : PIN_SIZE;
}

/**
 * The distance from the marker's top to its location. A fixed location has its label above the pin,
 * clear of the label of a vehicle that is parked there.
 */
export function getMarkerAnchorY(marker: MapMarker): number {
  return marker.shape === 'square' ? getMarkerHeight(marker) - PIN_SIZE / 2 : PIN_SIZE / 2;
}

/** Fixed locations lie under clusters (1), and those under vehicles and the selection. */
export function getMarkerZIndex(marker: MapMarker): number {
  if (marker.isSelected) return 3;
  return marker.shape === 'square' ? 0 : 2;
}

// Android draws a marker into a bitmap of its bounds, so nothing here may overflow or scale.
export function MarkerView({ marker }: { marker: MapMarker }): ReactElement {
  const { icon, tone, label, shape, isSelected } = marker;
  const color = getMarkerColor(tone);
  const isSquare = shape === 'square';
  return (
    // Both maps take a marker's size from its first native child, so this one is not flattened.
    <View
      collapsable={false}
      style={[styles.marker, isSquare && styles.labelAbove, { height: getMarkerHeight(marker) }]}
    >
      <View
        style={[styles.pin, isSelected && { backgroundColor: getTranslucentColor(tone, 0.25) }]}
      >
        {isSquare ? (
          <View style={[styles.square, { borderColor: color }]}>
            <Icon name={icon} size={15} color={color} />
          </View>
        ) : (
          <View testID="marker-pin" style={[styles.circle, { backgroundColor: color }]}>
            <Icon name={icon} size={19} color={colors.onPrimary} />
          </View>
        )}
      </View>
      {label ? (
        <View
          style={isSquare ? styles.caption : [styles.label, isSelected && styles.selectedLabel]}
        >
          <AppText
            variant="small"
            weight={isSquare ? 'semibold' : 'bold'}
            color={isSelected ? 'onPrimary' : 'text'}
            tone={isSquare ? tone : undefined}
            numberOfLines={1}
            allowFontScaling={false}
          >
            {label}
          </AppText>
        </View>
      ) : null}
    </View>
  );
}

export function getClusterName(markerCount: number): string {
  return `${markerCount} trucks`;
}

export function ClusterView({ markerCount }: { markerCount: number }): ReactElement {
  return (
    <View collapsable={false} style={[styles.pin, styles.clusterHalo]}>
      <View style={styles.cluster}>
        <AppText variant="label" weight="bold" color="onPrimary" allowFontScaling={false}>
          {markerCount}
        </AppText>
      </View>
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  marker: { alignItems: 'center', paddingHorizontal: spacing.xs },
  pin: { ...centered, width: PIN_SIZE, height: PIN_SIZE, borderRadius: radii.pill },
  circle: {
    ...centered,
    width: 35,
    height: 35,
    borderWidth: 2.5,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    boxShadow: shadows.marker,
  },
  square: {
    ...centered,
    width: 26,
    height: 26,
    borderWidth: 1.5,
    borderRadius: radii.small,
    backgroundColor: colors.surface,
  },
  label: {
    maxWidth: MAX_LABEL_WIDTH,
    marginTop: -spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 6,
    backgroundColor: colors.surface,
    boxShadow: shadows.marker,
  },
  labelAbove: { flexDirection: 'column-reverse' },
  caption: {
    maxWidth: MAX_LABEL_WIDTH,
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: 6,
    backgroundColor: mapColors.caption,
  },
  selectedLabel: { backgroundColor: colors.text },
  clusterHalo: { backgroundColor: mapColors.clusterHalo },
  cluster: {
    ...centered,
    width: 36,
    height: 36,
    borderRadius: radii.pill,
    backgroundColor: colors.deep,
  },
});
