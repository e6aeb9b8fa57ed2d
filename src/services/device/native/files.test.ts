import { NativeModules } from 'react-native';
import { installNativeModules } from '../../../../dev/testing/nativeModules';

installNativeModules({ ImagePicker: {}, ReactNativeFs: {}, RNDocumentPicker: {} });

const { files } = require('./files');
const { launchImageLibrary } = NativeModules.ImagePicker;

function setPhotoPickerResponse(response) {
  launchImageLibrary.mockImplementation((_, callback) => callback(response));
}

test('a chosen photo becomes a local file', async () => {
  setPhotoPickerResponse({
    assets: [{ uri: 'content://photos/a.png', fileName: 'a.png', type: 'image/png' }],
  });

  expect(await files.pickPhoto()).toEqual({
    uri: 'content://photos/a.png',
    name: 'a.png',
    mimeType: 'image/png',
  });
});

test('the photo picker re-encodes HEIC and requests no library permission', async () => {
  setPhotoPickerResponse({ didCancel: true });

  await files.pickPhoto();

  const [options] = launchImageLibrary.mock.lastCall;
  expect(options.quality).toBeLessThan(1);
  expect(options.includeExtra).toBe(false);
});

test('a cancelled photo picker gives null', async () => {
  setPhotoPickerResponse({ didCancel: true });

  expect(await files.pickPhoto()).toBeNull();
});

test('a photo picker error rejects', async () => {
  setPhotoPickerResponse({ errorCode: 'others', errorMessage: 'Unsupported file type' });

  await expect(files.pickPhoto()).rejects.toThrow('Unsupported file type');
});

test('a cancelled document picker gives null', async () => {
  NativeModules.RNDocumentPicker.pick.mockRejectedValue(
    Object.assign(new Error(), { code: 'OPERATION_CANCELED' })
  );

  expect(await files.pickDocument()).toBeNull();
});
