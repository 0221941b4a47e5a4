import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRemotePhoto } from '../../hooks/useRemotePhoto';
import { colors, radii } from '../../theme';
import type { Trip } from '../../types/api';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Notice, Touchable } from '../ui';

export function SignaturePhoto({ trip, photoUrl }: { trip: Trip; photoUrl: string }): ReactElement {
  const thumbnailUrl = `${photoUrl}?size=thumbnail`;
  const thumbnail = useRemotePhoto(thumbnailUrl);
  const [photoSize, setPhotoSize] = useState({ width: 4, height: 3 });
  const [hasFailed, setHasFailed] = useState(false);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  if (hasFailed) {
    return (
      <Notice
        tone="amber"
        message="The photo couldn’t be loaded."
        action={{ label: 'Retry', onPress: () => setHasFailed(false) }}
      />
    );
  }
  const photo = {
    photoUrl,
    thumbnailUrl,
    photoSize,
    userName: trip.driver.name,
    at: trip.stageTimes.unloaded,
  };
  return (
    <>
      <Touchable aria-label="Signature photo" onPress={() => setIsViewerOpen(true)}>
        <Image
          source={thumbnail}
          accessibilityLabel=""
          contentFit="contain"
          onLoad={({ source }) => setPhotoSize(source)}
          onError={() => setHasFailed(true)}
          style={styles.photo}
        />
      </Touchable>
      <PhotoViewer
        photo={isViewerOpen ? photo : undefined}
        onClose={() => setIsViewerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: {
    aspectRatio: 4 / 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.fill,
  },
});
