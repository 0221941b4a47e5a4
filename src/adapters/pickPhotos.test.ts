import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { pickPhotos, recoverPhotos } from './pickPhotos';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** As documented, `resize` with one dimension preserves the aspect ratio. */
function createContext(width: number, height: number) {
  return {
    release: jest.fn(),
    resize: (size) => {
      const scale = size.width ? size.width / width : size.height / height;
      return createContext(width * scale, height * scale);
    },
    renderAsync: async () => ({
      width,
      height,
      release: jest.fn(),
      saveAsync: async ({ format }) => ({ uri: `file:///converted.${format}`, width, height }),
    }),
  };
}

function mockLibrary(assetCount: number, width: number, height: number) {
  const assets = Array(assetCount).fill({ uri: 'file:///photo.heic' });
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(createContext(width, height));
}

test.each([
  [4096, 3072, 2048, 1536],
  [3072, 4096, 1536, 2048],
  [800, 600, 800, 600],
])('converts %d×%d to a JPEG of %d×%d', async (sourceWidth, sourceHeight, width, height) => {
  mockLibrary(1, sourceWidth, sourceHeight);

  expect(await pickPhotos('library', 1)).toEqual({
    status: 'picked',
    photos: [{ uri: 'file:///converted.jpeg', width, height }],
  });
});

test('applies maxCount when the picker ignores selectionLimit', async () => {
  mockLibrary(8, 800, 600);

  expect(await pickPhotos('library', 6)).toHaveProperty('photos.length', 6);
});

test('reports a cancelled picker', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhotos('library', 1)).toEqual({ status: 'cancelled' });
});

test('reports a refused camera permission', async () => {
  jest.mocked(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await pickPhotos('camera', 1)).toEqual({ status: 'permission_denied' });
});

test('converts the pending result of an activity that Android destroyed', async () => {
  const assets = [{ uri: 'file:///camera.jpg' }];
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue({ canceled: false, assets });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(createContext(800, 600));

  expect(await recoverPhotos(1)).toEqual([
    { uri: 'file:///converted.jpeg', width: 800, height: 600 },
  ]);
});

test.each([null, { code: 'ERR_FAILED', message: 'Failed' }])(
  'recovers no photo from the pending result %j',
  async (result) => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);

    expect(await recoverPhotos(1)).toEqual([]);
  },
);
