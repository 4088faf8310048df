import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { nativeFilePickers } from '../../src/device/native-file-pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(width, height) {
  const image = {
    width,
    height,
    saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///output.jpg' }),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

it.each([
  [3000, 4000, [[{ height: 1600 }]]],
  [4000, 3000, [[{ width: 1600 }]]],
  [800, 600, []],
])(
  'limits the long edge of a %i×%i photo without enlarging it',
  async (width, height, expectedCalls) => {
    const { context } = mockImage(width, height);

    await nativeFilePickers.convertPhoto('file:///photo.jpg', 1600);

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  },
);

it('saves a HEIC photo as JPEG', async () => {
  const { image } = mockImage(800, 600);

  await nativeFilePickers.convertPhoto('file:///photo.heic', 1600);

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('rejects with camera_unavailable when the permission is denied', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

  await expect(nativeFilePickers.takePhoto()).rejects.toMatchObject({
    failure: { code: 'camera_unavailable' },
  });
});

it.each([
  ['pickPhotos', launchImageLibraryAsync],
  ['pickDocuments', getDocumentAsync],
])('%s returns no files when cancelled', async (pickerName, libraryFunction) => {
  libraryFunction.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFilePickers[pickerName](1, ['*/*'])).toEqual([]);
});
