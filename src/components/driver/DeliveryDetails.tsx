import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCopyText } from '../../hooks/useCopyText';
import { spacing } from '../../theme';
import type { Trip } from '../../types/api';
import { formatLatLng } from '../../utils/sites/coordinateInput';
import { createSiteCircle, createSiteMarker } from '../map/mapFeatures';
import { MapPreview } from '../map/MapPreview';
import { Button, Card, DetailRow, RowGroup, SectionHeader, TitleBlock } from '../ui';

export function DeliveryDetails({ trip }: { trip: Trip }): ReactElement {
  const copyText = useCopyText();
  const { site, plant, task } = trip;
  const coordinates = formatLatLng(site);
  const mappedSite = { ...site, siteLat: site.lat, siteLng: site.lng, siteRadiusM: site.radiusM };
  return (
    <>
      <SectionHeader title="Delivery" detail={task.code} />
      <RowGroup>
        <DetailRow label="Load at" value={plant.name} />
        <DetailRow label="Deliver to" value={site.name} />
        {site.customer ? <DetailRow label="Customer" value={site.customer} /> : null}
        {task.pourPart ? <DetailRow label="Pour part" value={task.pourPart} /> : null}
        <DetailRow label="Grade" value={task.grade} />
        <DetailRow label="Slump" value={`${task.slumpMm} mm`} />
        <DetailRow label="Pump" value={task.pump ? 'Yes' : 'No'} />
      </RowGroup>
      <Card style={styles.card}>
        <MapPreview
          label={`Map of ${site.name}`}
          markers={[createSiteMarker(mappedSite)]}
          circles={[createSiteCircle(mappedSite)]}
          focus={[site]}
          focusKey={coordinates}
        />
        <View style={styles.row}>
          <TitleBlock title="Coordinates" subtitle={coordinates} />
          <Button
            label="Copy"
            aria-label="Copy coordinates"
            icon="copy-outline"
            variant="secondary"
            size="small"
            onPress={() => void copyText('Coordinates', coordinates)}
          />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
