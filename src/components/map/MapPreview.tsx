import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme';
import { Touchable, type ButtonAction } from '../ui';
import { AppMap } from './AppMap';

interface MapPreviewProps extends ComponentProps<typeof AppMap> {
  /** Makes the whole map a button. */
  action?: ButtonAction;
}

/** A small, still map inside scrolling content. */
export function MapPreview({ height = 160, action, ...mapProps }: MapPreviewProps): ReactElement {
  return (
    <View style={styles.frame}>
      <AppMap {...mapProps} height={height} isInteractive={false} />
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', borderRadius: radii.field } });
