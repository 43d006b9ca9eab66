import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { photoPickerAdapter } from '../../src/adapters/expo/photoPicker';

const mockImage = {
  saveAsync: jest.fn(async () => ({ uri: 'file:///encoded.jpg' })),
  release: jest.fn(),
};
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };

const mockDeleteFile = jest.fn();

jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ size: 1234, delete: () => mockDeleteFile(uri) })),
  Paths: { cache: { uri: 'file:///cache/' } },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker');

const ASSET = { uri: 'file:///picked.heic', width: 800, height: 600 };
const launchLibrary = launchImageLibraryAsync as jest.Mock;

beforeEach(() => jest.clearAllMocks());

test('re-encodes a small photo as a JPEG without resizing it', async () => {
  (launchCameraAsync as jest.Mock).mockResolvedValue({ assets: [ASSET] });

  const photos = await photoPickerAdapter.pickPhotos('camera', 1);

  expect(photos).toEqual([{ uri: 'file:///encoded.jpg', byteCount: 1234 }]);
  expect(mockImage.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(mockContext.resize).not.toHaveBeenCalled();
});

test.each([
  [{ width: 8000, height: 6000 }, { width: 2048 }],
  [{ width: 6000, height: 8000 }, { height: 2048 }],
])('limits the longer edge of %j', async (size, expected) => {
  launchLibrary.mockResolvedValue({ assets: [{ ...ASSET, ...size }] });

  await photoPickerAdapter.pickPhotos('library', 1);

  expect(mockContext.resize).toHaveBeenCalledWith(expected);
});

test('deletes the picker’s copies, and no file outside the cache', async () => {
  launchLibrary.mockResolvedValue({
    assets: [{ ...ASSET, uri: 'file:///cache/copy.heic' }, ASSET],
  });

  await photoPickerAdapter.pickPhotos('library', 2);

  expect(mockDeleteFile.mock.calls).toEqual([['file:///cache/copy.heic']]);
});

test('applies the limit when the picker ignores it', async () => {
  launchLibrary.mockResolvedValue({ assets: [ASSET, ASSET, ASSET] });

  expect(await photoPickerAdapter.pickPhotos('library', 2)).toHaveLength(2);
});

test('returns no photos when the user cancels', async () => {
  launchLibrary.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPickerAdapter.pickPhotos('library', 3)).toEqual([]);
});
