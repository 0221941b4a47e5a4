import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme';
import { AppMap } from './AppMap';

/** A small, still map inside scrolling content. */
export function MapPreview({
  height = 160,
  ...mapProps
}: ComponentProps<typeof AppMap>): ReactElement {
  return (
    <View style={styles.frame}>
      <AppMap {...mapProps} height={height} isInteractive={false} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', borderRadius: radii.field } });
