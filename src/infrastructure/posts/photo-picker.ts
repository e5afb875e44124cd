import { catchAsResult, failWith, type Result } from '@core/result';
import type { PhotoPicker, SelectedPhoto } from '@domain/posts/device-photos';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

/** iOS encodes a shot itself, and at the default quality of 1 a detailed one can exceed the size limit. */
const CAMERA_JPEG_QUALITY = 0.9;

export const photoPicker: PhotoPicker = {
  pickPhotos: (source, selectionLimit) => (source === 'camera' ? takePhoto() : pickFromGallery(selectionLimit)),
  recoverPhotos: () =>
    catchAsResult('photo_unreadable', async () => {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? toPickedPhotos(result) : [];
    }),
};

async function takePhoto(): Promise<Result<SelectedPhoto[]>> {
  const permission = await catchAsResult('camera_unavailable', () => ImagePicker.requestCameraPermissionsAsync());
  if (!permission.ok) return permission;
  if (!permission.value.granted) return failWith('camera_permission_denied');
  return catchAsResult('camera_unavailable', async () =>
    toPickedPhotos(await ImagePicker.launchCameraAsync({ mediaTypes: 'images', quality: CAMERA_JPEG_QUALITY })),
  );
}

// The system picker grants access to the chosen photos alone, so the app does not ask for the whole library.
// The permission matters only as the explanation of a failure.
async function pickFromGallery(selectionLimit: number): Promise<Result<SelectedPhoto[]>> {
  const result = await catchAsResult('photo_unreadable', async () =>
    toPickedPhotos(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit,
        // With optimized storage, iOS keeps only a thumbnail of an iCloud photo on the phone.
        shouldDownloadFromNetwork: true,
      }),
    ),
  );
  if (result.ok) return result;
  const permission = await catchAsResult('unexpected', () => ImagePicker.getMediaLibraryPermissionsAsync());
  const isDenied = permission.ok && permission.value.status === ImagePicker.PermissionStatus.DENIED;
  return isDenied ? failWith('gallery_permission_denied') : result;
}

function toPickedPhotos({ assets }: ImagePicker.ImagePickerResult): SelectedPhoto[] {
  return (assets ?? []).map(({ uri, fileSize }) => ({ uri, sizeBytes: fileSize ?? new File(uri).size }));
}
