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
import { formatDateTime } from '../../utils/dateFormat';
import { AppText, Backdrop, IconButton, Overlay, useSnackbar } from '../ui';

interface ViewedPhoto {
  photoUrl: string | null;
  thumbnailUrl: string | null;
  photoSize: { width: number; height: number } | null;
  /** Who sent it, and when. */
  userName: string;
  at: string | undefined;
  text?: string;
}

interface ViewerPanelProps {
  viewedPhoto: ViewedPhoto;
  onClose: () => void;
}

function ViewerPanel({ viewedPhoto, onClose }: ViewerPanelProps): ReactElement {
  const { photos } = useDependencies();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const timeZone = useTimeZone();
  const snackbar = useSnackbar();
  const photo = useRemotePhoto(viewedPhoto.photoUrl);
  const thumbnail = useRemotePhoto(viewedPhoto.thumbnailUrl);
  const [isLoading, setIsLoading] = useState(true);
  const { width = 1, height = 1 } = viewedPhoto.photoSize ?? {};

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
            <Image source={thumbnail} accessibilityLabel="" style={StyleSheet.absoluteFill} />
            <Image
              source={photo}
              accessibilityLabel={`Photo from ${viewedPhoto.userName}`}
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
              {viewedPhoto.userName}
            </AppText>
            <AppText variant="caption" color="onPrimary">
              {viewedPhoto.at && formatDateTime(viewedPhoto.at, timeZone)}
            </AppText>
          </View>
          {isLoading && <ActivityIndicator accessibilityLabel="Loading" color={colors.onPrimary} />}
          <IconButton icon="share-outline" label="Share" variant="inverse" onPress={sharePhoto} />
        </View>
        {Boolean(viewedPhoto.text) && (
          <View style={[styles.bar, styles.caption, { paddingBottom: insets.bottom + spacing.lg }]}>
            <AppText color="onPrimary" numberOfLines={4}>
              {viewedPhoto.text}
            </AppText>
          </View>
        )}
      </View>
    </>
  );
}

export function PhotoViewer({
  photo,
  onClose,
}: {
  photo: ViewedPhoto | undefined;
  onClose: () => void;
}): ReactElement {
  return (
    <Overlay isVisible={photo !== undefined}>
      {photo && <ViewerPanel viewedPhoto={photo} onClose={onClose} />}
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
