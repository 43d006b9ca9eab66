import type { Fake } from './FakeProcess';
import { JPEG_URI_PREFIX } from './files';
import type { PermissionControls } from './permissions';
import samplePhotos from './samplePhotos.json';
import type { PhotoPickerAdapter } from '../../frontend/src/adapters/photoPicker';

type PickedPhoto = Awaited<ReturnType<PhotoPickerAdapter['pickPhotos']>>[number];

export interface PhotoPickerControls {
  /**
   * Sets how many of the three sample JPEGs each pick selects: 1 by default, 0 to cancel.
   * `byteCount` overrides their reported size.
   */
  setSelection(photoCount: number, byteCount?: number): void;
}

export function createFakePhotoPicker(
  permissions: PermissionControls,
): Fake<PhotoPickerAdapter, PhotoPickerControls> {
  let selection: { photoCount: number; byteCount?: number } = { photoCount: 1 };
  const photos: PickedPhoto[] = samplePhotos.map((base64) => ({
    uri: JPEG_URI_PREFIX + base64,
    byteCount: atob(base64).length,
  }));

  return {
    adapter: {
      async pickPhotos(source, limit) {
        if (source === 'camera' && permissions.getState('camera') !== 'granted') {
          throw new Error('The camera permission is not granted.');
        }
        // Rotating the list gives consecutive picks distinct URIs, as on a phone.
        const pickedPhotos = photos.splice(0, Math.min(selection.photoCount, limit));
        photos.push(...pickedPhotos);
        return pickedPhotos.map(({ uri, byteCount }) => ({
          uri,
          byteCount: selection.byteCount ?? byteCount,
        }));
      },
    },
    controls: {
      setSelection(photoCount, byteCount) {
        selection = { photoCount, byteCount };
      },
    },
  };
}
