import { File, Paths } from 'expo-file-system';

import { nativePhotoGateway } from './nativePhotoGateway';

function createPickedFile() {
  const file = new File(Paths.cache, 'picked.jpg');
  file.create({ overwrite: true });
  file.write('JPEG bytes');
  return file;
}

test('a copy outlives the picked file, and is listed by its name', async () => {
  const pickedFile = createPickedFile();

  const uri = await nativePhotoGateway.saveCopy('user_entry-1', pickedFile.uri);
  pickedFile.delete();

  expect((await nativePhotoGateway.listCopies()).get('user_entry-1')).toBe(uri);
  expect(await new File(uri).text()).toBe('JPEG bytes');
});

test('deleting a copy is idempotent', async () => {
  await nativePhotoGateway.saveCopy('user_entry-2', createPickedFile().uri);

  await nativePhotoGateway.deleteCopy('user_entry-2');
  await nativePhotoGateway.deleteCopy('user_entry-2');

  expect((await nativePhotoGateway.listCopies()).has('user_entry-2')).toBe(false);
});

test('refuses to upload a missing file', async () => {
  await expect(
    nativePhotoGateway.appendToForm(new FormData(), 'photo', 'file:///missing.jpg'),
  ).rejects.toThrow('No photo file exists');
});
