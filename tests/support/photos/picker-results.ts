import * as ImagePicker from 'expo-image-picker';
import { writeFakeImage } from './fake-image-manipulator';

/** One 800×600 photo for each subject. */
export function buildPickerResult(...subjects: string[]): ImagePicker.ImagePickerSuccessResult {
  const size = { width: 800, height: 600 };
  return {
    canceled: false,
    assets: subjects.map((subject) => ({ ...size, uri: writeFakeImage({ ...size, subject }) })),
  };
}

export function buildPermission(status: 'granted' | 'denied' | 'undetermined'): ImagePicker.PermissionResponse {
  return {
    status: status as ImagePicker.PermissionStatus,
    granted: status === 'granted',
    canAskAgain: false,
    expires: 'never',
  };
}

export function setNextGallerySelection(...subjects: string[]): void {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValueOnce(buildPickerResult(...subjects));
}
