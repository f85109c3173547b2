import { File, Paths } from 'expo-file-system';

import { expoPhotos } from '@/services/photos/expoPhotos';
import { imageManipulatorModule, imagePickerModule } from '@/test/native/nativeModules';

function createImage(size = { width: 3000, height: 4000 }) {
  const file = new File(Paths.cache, 'capture.jpg');
  file.write('image bytes');
  return { uri: file.uri, ...size };
}

function mockManipulation() {
  const bitmap = { saveAsync: jest.fn(async () => createImage()), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => bitmap, release: jest.fn() };
  imageManipulatorModule.manipulate.mockReturnValueOnce(context);
  return { bitmap, context };
}

test('a photo from the gallery has its URI and size', async () => {
  const image = createImage();
  imagePickerModule.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [image] });

  expect(await expoPhotos.pickPhoto()).toEqual(image);
});

test('cancelling the camera resolves with null', async () => {
  expect(await expoPhotos.takePhoto()).toBeNull();
});

test.each([
  [{ width: 3000, height: 4000 }, [{ height: 1600 }]],
  [{ width: 4000, height: 3000 }, [{ width: 1600 }]],
  [{ width: 800, height: 600 }, []],
])('compressing a photo of %j resizes it to %j', async (size, expectedResizes) => {
  const { context } = mockManipulation();

  await expoPhotos.compressPhoto(createImage(size), 1600);

  expect(context.resize.mock.calls.flat()).toEqual(expectedResizes);
});

test('the bitmap is released when saving it fails', async () => {
  const { bitmap } = mockManipulation();
  bitmap.saveAsync.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(expoPhotos.compressPhoto(createImage(), 1600)).rejects.toThrow('No space left');
  expect(bitmap.release).toHaveBeenCalled();
});

test('a saved photo is in the documents directory', async () => {
  await expoPhotos.savePhoto('saved', createImage());

  expect(await expoPhotos.findPhotoUri('saved')).toBe(`${Paths.document.uri}photos/saved.jpg`);
});

test('a deleted photo is not found', async () => {
  await expoPhotos.savePhoto('deleted', createImage());

  await expoPhotos.deletePhoto('deleted');

  expect(await expoPhotos.findPhotoUri('deleted')).toBeNull();
});

test('an interrupted download saves no photo', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
    new File(destination.uri).write('partial');
    throw new Error('Connection reset');
  });

  const download = expoPhotos.downloadPhoto({ photoId: 'remote', url: 'https://halbahi.test', headers: {} });

  await expect(download).rejects.toThrow('Connection reset');
  expect(await expoPhotos.findPhotoUri('remote')).toBeNull();
});
