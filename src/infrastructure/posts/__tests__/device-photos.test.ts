import { failWith, succeed } from '@core/result';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { readFakeImage, writeFakeImage, type FakeImage } from '../../../../tests/support/photos/fake-image-manipulator';
import { buildPermission, buildPickerResult } from '../../../../tests/support/photos/picker-results';
import { encodePhoto } from '../encode-photo';
import { photoFiles } from '../photo-files';
import { photoPicker } from '../photo-picker';

const SMALL_IMAGE = { width: 800, height: 600, subject: 'plate' };
const picker = jest.mocked(ImagePicker);

describe('encodePhoto', () => {
  async function encodeImage(image: FakeImage) {
    const result = await encodePhoto(writeFakeImage(image));
    return result.ok ? readFakeImage(result.value.uri) : result;
  }

  it.each([
    [3000, 4000, 1536, 2048],
    [4000, 3000, 2048, 1536],
    [800, 600, 800, 600],
  ])('turns an upright %i×%i into %i×%i', async (width, height, expectedWidth, expectedHeight) => {
    expect(await encodeImage({ ...SMALL_IMAGE, width, height })).toMatchObject({
      width: expectedWidth,
      height: expectedHeight,
    });
  });

  it('encodes a small photo with GPS data as a JPEG without metadata', async () => {
    expect(await encodeImage({ ...SMALL_IMAGE, format: 'heic', metadata: { GPSLatitude: 42.7 } })).toEqual({
      ...SMALL_IMAGE,
      format: 'jpeg',
    });
  });

  it('reports a file that cannot be decoded', async () => {
    expect(await encodePhoto('file:///missing.jpg')).toEqual(failWith('photo_unreadable'));
  });
});

describe('photoPicker', () => {
  it('measures a photo for which the picker reports no size', async () => {
    const selection = buildPickerResult('plate');
    picker.launchImageLibraryAsync.mockResolvedValueOnce(selection);
    const { uri, size } = new File(selection.assets[0]!.uri);

    expect(await photoPicker.pickPhotos('gallery', 5)).toEqual(succeed([{ uri, sizeBytes: size }]));
  });

  it('reports a camera that does not open', async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValueOnce(buildPermission('granted'));
    picker.launchCameraAsync.mockRejectedValueOnce(new Error('no camera'));

    expect(await photoPicker.pickPhotos('camera', 5)).toEqual(failWith('camera_unavailable'));
  });

  it.each([
    ['denied', 'gallery_permission_denied'],
    ['undetermined', 'photo_unreadable'],
  ] as const)('reports a gallery failure under the permission %s as %s', async (status, expectedCode) => {
    picker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('picker failed'));
    picker.getMediaLibraryPermissionsAsync.mockResolvedValueOnce(buildPermission(status));

    expect(await photoPicker.pickPhotos('gallery', 5)).toEqual(failWith(expectedCode));
  });
});

describe('photoFiles', () => {
  it('moves a photo out of the cache', async () => {
    const temporaryUri = writeFakeImage(SMALL_IMAGE);

    await photoFiles.save('moved.jpg', temporaryUri);

    expect(readFakeImage(photoFiles.getUri('moved.jpg'))).toEqual(SMALL_IMAGE);
    expect(new File(temporaryUri).exists).toBe(false);
  });

  it('removes a saved photo', async () => {
    await photoFiles.save('removed.jpg', writeFakeImage(SMALL_IMAGE));

    await photoFiles.remove('removed.jpg');

    expect(new File(photoFiles.getUri('removed.jpg')).exists).toBe(false);
  });
});
