import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSignature } from '../../hooks/driver/useSignature';
import { colors, radii, sizes, spacing } from '../../theme';
import type { Trip } from '../../types/api';
import type { SignatureEntry } from '../../types/driver';
import { ActionSheet, Card, Icon, IconCircle, PermissionNotice, TitleBlock } from '../ui';

function describeSignature(isSent: boolean, queuedEntry: SignatureEntry | undefined): string {
  if (!queuedEntry) return isSent ? 'Sent to dispatch' : 'Optional';
  if (queuedEntry.status !== 'sending') return 'Waiting to send';
  return `Sending ${Math.round((queuedEntry.uploadProgress ?? 0) * 100)}%`;
}

export function SignatureCard({ trip }: { trip: Trip }): ReactElement {
  const { queuedEntry, isCameraRefused, addPhoto } = useSignature(trip.id);
  const [isChoosing, setIsChoosing] = useState(false);
  const isSent = trip.signaturePhotoUrl !== null;
  const hasPhoto = isSent || queuedEntry !== undefined;
  return (
    <>
      <Card onPress={() => setIsChoosing(true)} style={styles.card}>
        {queuedEntry?.photo ? (
          <Image
            aria-hidden
            accessibilityLabel=""
            source={queuedEntry.photo.uri}
            style={styles.thumbnail}
          />
        ) : (
          <IconCircle
            icon={isSent ? 'checkmark' : 'camera'}
            tone={isSent ? 'green' : 'blue'}
            size={sizes.touchTarget}
          />
        )}
        <TitleBlock
          title={hasPhoto ? 'Signature photo' : 'Add signature photo'}
          subtitle={describeSignature(isSent, queuedEntry)}
        />
        <Icon name="chevron-forward" size={18} color={colors.faint} />
      </Card>
      {isCameraRefused && (
        <PermissionNotice
          title="Camera access is off"
          message="Allow the camera to photograph the signed delivery note, or choose a photo you already took."
        />
      )}
      <ActionSheet
        isVisible={isChoosing}
        title={hasPhoto ? 'Replace the photo' : 'Signature photo'}
        subtitle={`The signed delivery note for ${trip.site.name}`}
        onClose={() => setIsChoosing(false)}
        actions={[
          { label: 'Take photo', icon: 'camera', onPress: () => void addPhoto('camera') },
          { label: 'Choose from library', icon: 'images', onPress: () => void addPhoto('library') },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.field,
    backgroundColor: colors.fill,
  },
});
