import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../hooks/useIsOnline';
import { colors, radii, spacing } from '../../../theme';
import { Icon, ProgressBar } from '../../ui';

const MIN_ASPECT_RATIO = 0.85;
const MAX_ASPECT_RATIO = 2;

interface BubblePhotoProps {
  source: { uri: string; headers?: Record<string, string> };
  size: { width: number; height: number };
  uploadProgress?: number;
}

/** Takes its final size before the image loads, so that no row moves. */
export function BubblePhoto({ source, size, uploadProgress }: BubblePhotoProps): ReactElement {
  const isOnline = useIsOnline();
  const [failedUri, setFailedUri] = useState<string>();
  const aspectRatio = Math.min(
    MAX_ASPECT_RATIO,
    Math.max(MIN_ASPECT_RATIO, size.width / size.height),
  );
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <Icon name="image-outline" size={32} color={colors.faint} />
      {/* The key repeats a failed load: at once, and after each reconnect. */}
      <Image
        key={String(isOnline && failedUri === source.uri)}
        onError={() => setFailedUri(source.uri)}
        source={source}
        recyclingKey={source.uri}
        accessibilityLabel="Photo"
        style={StyleSheet.absoluteFill}
      />
      {uploadProgress !== undefined && (
        <View style={styles.progress}>
          <ProgressBar label="Uploading" value={uploadProgress} max={1} height={6} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: colors.fill,
  },
  progress: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: spacing.md,
    backgroundColor: colors.scrim,
  },
});
