import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ComposerState } from '../../../hooks/chat/useComposer';
import { colors, radii, spacing } from '../../../theme';
import type { PhotoOrigin } from '../../../types/dependencies';
import { MAX_PHOTO_COUNT } from '../../../utils/chat/messageDraft';
import { formatCount } from '../../../utils/numberFormat';
import { IconButton, Sheet, Touchable, useConfirm } from '../../ui';
import { CameraRefusalNotice } from './CameraRefusalNotice';
import { MessageInput } from './MessageInput';

const THUMBNAIL_SIZE = 52;

function PhotoSelection({ composer }: { composer: ComposerState }): ReactElement {
  const { photos, removePhotos } = composer;
  const { addPhotos, isPicking } = composer.photoPicker;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedPhoto = photos[selectedIndex] ?? photos.at(-1);
  const addAndSelectPhotos = (origin: PhotoOrigin): void => {
    setSelectedIndex(photos.length);
    void addPhotos(origin);
  };
  return (
    <>
      <View style={styles.preview}>
        <Image
          source={selectedPhoto?.uri}
          accessibilityLabel="Selected photo"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        <IconButton
          icon="trash-outline"
          label="Remove this photo"
          variant="raised"
          onPress={() => selectedPhoto && removePhotos([selectedPhoto])}
          style={styles.remove}
        />
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.stripContent}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            role="radio"
            aria-checked={photo === selectedPhoto}
            aria-label={`Photo ${index + 1}`}
            onPress={() => setSelectedIndex(index)}
            style={[styles.thumbnail, photo === selectedPhoto && styles.selected]}
          >
            <Image source={photo.uri} accessibilityLabel="" style={styles.thumbnailImage} />
          </Touchable>
        ))}
        {photos.length < MAX_PHOTO_COUNT && (
          <>
            <IconButton
              icon="images-outline"
              label="Add photos"
              isDisabled={isPicking}
              onPress={() => addAndSelectPhotos('library')}
            />
            <IconButton
              icon="camera-outline"
              label="Take another photo"
              isDisabled={isPicking}
              onPress={() => addAndSelectPhotos('camera')}
            />
          </>
        )}
      </ScrollView>
    </>
  );
}

/** Opens while photos are picked. Its caption is the draft's text, so closing it loses no words. */
export function PhotoPreviewSheet({ composer }: { composer: ComposerState }): ReactElement {
  const confirm = useConfirm();
  const { photos, draft, photoPicker } = composer;
  const discardPhotos = async (): Promise<void> => {
    const isSingle = photos.length === 1;
    const isConfirmed = await confirm({
      title: isSingle ? 'Discard this photo?' : `Discard these ${photos.length} photos?`,
      message: `${isSingle ? 'It' : 'They'} won’t be sent.${draft.text ? ' Your text is kept.' : ''}`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) composer.removePhotos(photos);
  };
  return (
    <Sheet
      isVisible={photos.length > 0}
      title={formatCount(photos.length, 'photo')}
      subtitle={
        draft.isPrivate ? 'Note · only the desk sees this' : `Up to ${MAX_PHOTO_COUNT} at once`
      }
      isFullHeight
      isScrollable={false}
      onClose={() => void discardPhotos()}
      header={photoPicker.isCameraRefused && <CameraRefusalNotice />}
      footer={<MessageInput composer={composer} placeholder="Add a caption" />}
    >
      <PhotoSelection composer={composer} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.viewer,
  },
  remove: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
  },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    padding: 2,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary },
  thumbnailImage: { flex: 1, borderRadius: radii.small },
});
