import { type ReactElement, useState } from 'react';

import type { PhotoSource } from '../../adapters/photoPicker';
import { ActionSheet, AppText, FieldError, NoticeBanner } from '../../components/common';
import { PhotoSlots } from '../../components/tips/PhotoSlots';
import { MAX_PHOTO_COUNT } from '../../config/tips';
import { useDevicePermissions } from '../../hooks/useDevicePermissions';
import { useAppServices } from '../../hooks/useServices';
import type { PhotoFailure } from '../../types/tips';

interface TipPhotoFieldProps {
  photoPaths: string[];
  isAdding: boolean;
  failure: PhotoFailure | null;
  onAdd: (source: PhotoSource) => void;
  onRemove: (path: string) => void;
}

const FAILURE_TEXTS: Record<PhotoFailure, string> = {
  tooLarge: 'A photo over 5 MB wasn’t added. Choose a smaller one.',
  importFailed: 'The photo couldn’t be added. Check that this phone has free space, and try again.',
  cameraDenied: 'The camera is off for this app. You can still choose a photo from your library.',
};

export function TipPhotoField({
  photoPaths,
  isAdding,
  failure,
  onAdd,
  onRemove,
}: TipPhotoFieldProps): ReactElement {
  const { adapters, permissions } = useAppServices();
  const { camera } = useDevicePermissions();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const cameraAction =
    camera === 'blocked'
      ? { label: 'Open settings', onPress: () => void permissions.requestPermission('camera') }
      : { label: 'Allow camera', onPress: () => onAdd('camera') };

  return (
    <>
      <PhotoSlots
        photos={photoPaths.map((path) => ({ path, uri: adapters.files.getUri(path) }))}
        isAdding={isAdding}
        onAdd={() => setIsSheetVisible(true)}
        onRemove={onRemove}
      />
      {photoPaths.length === MAX_PHOTO_COUNT && (
        <AppText variant="detail" tone="secondary">
          Up to 3 photos. Remove one to add another.
        </AppText>
      )}
      {failure === 'cameraDenied' && camera !== 'granted' && (
        <NoticeBanner
          icon="no-photography"
          message={FAILURE_TEXTS[failure]}
          action={cameraAction}
        />
      )}
      {failure && failure !== 'cameraDenied' && <FieldError message={FAILURE_TEXTS[failure]} />}
      <ActionSheet
        visible={isSheetVisible}
        title="Add a photo"
        onDismiss={() => setIsSheetVisible(false)}
        actions={[
          { label: 'Take a photo', icon: 'photo-camera', onPress: () => onAdd('camera') },
          { label: 'Choose from library', icon: 'photo-library', onPress: () => onAdd('library') },
        ]}
      />
    </>
  );
}
