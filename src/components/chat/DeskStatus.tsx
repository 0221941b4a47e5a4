import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useTimeZone } from '../../hooks/useTimeZone';
import { radii, tones } from '../../theme';
import type { DeskAvailability } from '../../types/api';
import { describeAvailability } from '../../utils/chat/deskAvailability';
import { AppText } from '../ui';

export function DeskStatus({ availability }: { availability: DeskAvailability }): ReactElement {
  const description = describeAvailability(availability, useTimeZone(), useNow(60_000));
  // The cached availability says nothing about the present.
  const isConnected = useIsOnline();
  return (
    <View style={styles.row}>
      {isConnected && availability.isOnline && <View style={styles.dot} />}
      <AppText variant="caption" color="muted" numberOfLines={2} style={styles.text}>
        {isConnected ? description : 'Messages send once online'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 5 },
  dot: {
    marginTop: 5,
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: tones.green.text,
  },
  text: { flex: 1 },
});
