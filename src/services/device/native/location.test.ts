import { NativeModules } from 'react-native';

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  setConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
};
NativeModules.RNCGeolocation = nativeModule;
// The library reads its native module on import.
const { location } = jest.requireActual('./location');

test('the position is read without a permission prompt or background updates', async () => {
  nativeModule.getCurrentPosition.mockImplementation((_, onSuccess) =>
    onSuccess({ coords: { latitude: -6.2, longitude: 106.8, accuracy: 900 } })
  );

  expect(await location.getCurrentPosition()).toEqual({ latitude: -6.2, longitude: 106.8 });
  expect(nativeModule.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    })
  );
});

test('a native error rejects with its code and message', async () => {
  nativeModule.getCurrentPosition.mockImplementation((_, __, onError) =>
    onError({ code: 3, message: 'Timed out' })
  );

  await expect(location.getCurrentPosition()).rejects.toThrow('Geolocation error 3: Timed out');
});
