import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { useDependencies } from '../../context/dependencies';
import { useRemotePhoto } from '../../hooks/useRemotePhoto';
import { useTimeZone } from '../../hooks/useTimeZone';
import { colors, spacing } from '../../theme';
import type { ServiceMessage } from '../../types/api';
import { formatDateTime } from '../../utils/dateFormat';
import { AppText, Backdrop, IconButton, Overlay, useSnackbar } from '../ui';

interface ViewerPanelProps {
  message: ServiceMessage;
  onClose: () => void;
}

function ViewerPanel({ message, onClose }: ViewerPanelProps): ReactElement {
  const { photos } = useDependencies();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const timeZone = useTimeZone();
  const snackbar = useSnackbar();
  const photo = useRemotePhoto(message.photoUrl);
  const thumbnail = useRemotePhoto(message.thumbnailUrl);
  const [isLoading, setIsLoading] = useState(true);
  const { width = 1, height = 1 } = message.photoSize ?? {};

  const sharePhoto = (): void => {
    if (photo)
      photos
        .share(photo)
        .catch(() => snackbar.showError('Couldn’t share the photo. Check your connection.'));
  };

  return (
    <>
      <Backdrop onClose={onClose} />
      <StatusBar style="light" />
      <View
        role="dialog"
        aria-modal
        aria-label="Photo"
        onAccessibilityEscape={onClose}
        style={styles.viewer}
      >
        <ResumableZoom extendGestures>
          <View style={fitContainer(width / height, windowSize)}>
            {/* The cached thumbnail shows until the photo has loaded, and stays if it cannot. */}
            <Image source={thumbnail} alt="" style={StyleSheet.absoluteFill} />
            <Image
              source={photo}
              alt={`Photo from ${message.userName}`}
              allowDownscaling={false}
              onLoadEnd={() => setIsLoading(false)}
              style={StyleSheet.absoluteFill}
            />
          </View>
        </ResumableZoom>
        <View style={[styles.bar, styles.header, { paddingTop: insets.top + spacing.sm }]}>
          <IconButton icon="close" label="Close" variant="inverse" onPress={onClose} />
          <View style={styles.title}>
            <AppText variant="cardTitle" color="onPrimary" numberOfLines={1}>
              {message.userName}
            </AppText>
            <AppText variant="caption" color="onPrimary">
              {formatDateTime(message.at, timeZone)}
            </AppText>
          </View>
          {isLoading && <ActivityIndicator aria-label="Loading" color={colors.onPrimary} />}
          <IconButton icon="share-outline" label="Share" variant="inverse" onPress={sharePhoto} />
        </View>
        {message.text !== '' && (
          <View style={[styles.bar, styles.caption, { paddingBottom: insets.bottom + spacing.lg }]}>
            <AppText color="onPrimary" numberOfLines={4}>
              {message.text}
            </AppText>
          </View>
        )}
      </View>
    </>
  );
}

export function PhotoViewer({
  message,
  onClose,
}: {
  message: ServiceMessage | undefined;
  onClose: () => void;
}): ReactElement {
  return (
    <Overlay isVisible={message !== undefined}>
      {message && <ViewerPanel message={message} onClose={onClose} />}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.viewer },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  header: {
    top: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  caption: { bottom: 0, paddingTop: spacing.lg },
});
