import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { LocalPhoto, PhotoOrigin, PhotoPickResult } from '../types/dependencies';

const MAX_EDGE_PX = 2_048;
const JPEG_QUALITY = 0.8;

/** Re-encodes the image, since the server cannot decode the HEIC files that iPhones produce. */
async function convertToJpeg(uri: string): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  // The size comes from the decoded image: the picker may report 0, or ignore the rotation.
  const original = await context.renderAsync();
  const longerEdge = original.width >= original.height ? 'width' : 'height';
  const image =
    original[longerEdge] > MAX_EDGE_PX
      ? await context.resize({ [longerEdge]: MAX_EDGE_PX }).renderAsync()
      : original;
  const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  new Set([context, original, image]).forEach((nativeObject) => nativeObject.release());
  return { uri: file.uri, width: file.width, height: file.height };
}

/** One at a time: a decoded 48-megapixel photo takes about 200 MB. */
async function convertAssets(
  assets: ImagePicker.ImagePickerAsset[],
  maxCount: number,
): Promise<LocalPhoto[]> {
  const photos: LocalPhoto[] = [];
  for (const asset of assets.slice(0, maxCount)) photos.push(await convertToJpeg(asset.uri));
  return photos;
}

/** The system's library picker runs in another process, and needs no permission. */
export async function pickPhotos(origin: PhotoOrigin, maxCount: number): Promise<PhotoPickResult> {
  if (origin === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'permission_denied' };
  }
  const result =
    origin === 'camera'
      ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
      : await ImagePicker.launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
          orderedSelection: true,
        });
  if (result.canceled) return { status: 'cancelled' };
  return { status: 'picked', photos: await convertAssets(result.assets, maxCount) };
}

export async function recoverPhotos(maxCount: number): Promise<LocalPhoto[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? convertAssets(result.assets ?? [], maxCount) : [];
}
