import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRemotePhoto } from '../../hooks/useRemotePhoto';
import { colors, radii } from '../../theme';
import { Notice } from '../ui';

export function SignaturePhoto({ photoUrl }: { photoUrl: string }): ReactElement {
  const source = useRemotePhoto(photoUrl);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <Notice
        tone="amber"
        message="The photo couldn’t be loaded."
        action={{ label: 'Retry', onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <Image
      source={source}
      accessible
      accessibilityLabel="Signature photo"
      contentFit="contain"
      onError={() => setHasFailed(true)}
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: radii.card, backgroundColor: colors.fill },
});
