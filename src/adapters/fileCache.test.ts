import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { clearFileCache, resetExportDirectory } from './fileCache';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

test('deletes the last exported file', async () => {
  const file = new File(resetExportDirectory(), 'report.pdf');
  file.create();

  await clearFileCache();

  expect(file.exists).toBe(false);
});

test.each(['ImagePicker', 'ImageManipulator'])('deletes the photos in %s', async (name) => {
  const file = new File(Paths.cache, name, 'picked.jpg');
  file.create({ intermediates: true });

  await clearFileCache();

  expect(file.exists).toBe(false);
});

test('deletes the downloaded photos', async () => {
  jest.mocked(Image.clearDiskCache).mockClear();

  await clearFileCache();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});
