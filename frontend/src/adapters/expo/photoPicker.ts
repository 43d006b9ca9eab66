import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPickerAdapter, PhotoSource } from '../photoPicker';

const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.8;

function launchPicker(source: PhotoSource, limit: number): Promise<ImagePicker.ImagePickerResult> {
  if (source === 'camera') return ImagePicker.launchCameraAsync({ mediaTypes: ['images'] });
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
}

/** Re-encoding converts HEIC, applies the orientation and drops EXIF, which can hold a position. */
async function encodeJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PX) {
    context.resize(width >= height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX });
  }
  const image = await context.renderAsync();
  try {
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return result.uri;
  } finally {
    image.release();
    context.release();
  }
}

export const photoPickerAdapter: PhotoPickerAdapter = {
  async pickPhotos(source, limit) {
    const { assets } = await launchPicker(source, limit);
    const photos = [];
    // Some Android pickers ignore selectionLimit. Encoding in sequence bounds the memory in use.
    for (const asset of assets?.slice(0, limit) ?? []) {
      const uri = await encodeJpeg(asset);
      photos.push({ uri, byteCount: new File(uri).size });
    }
    // The picker's copies in the cache directory still hold their EXIF data.
    for (const { uri } of assets ?? []) {
      if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
    }
    return photos;
  },
};
