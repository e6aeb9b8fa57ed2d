import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { usePhotoOutput } from 'react-native-vision-camera';
import type { PhotoCameraHandle } from '../photoCamera';
import { PhotoCamera } from './PhotoCamera';

const mockFilePath = '/cache/1.jpg';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  useCameraDevice: (position: string) => (position === 'front' ? { position } : undefined),
  usePhotoOutput: jest.fn(() => ({
    capturePhotoToFile: async () => ({ filePath: mockFilePath }),
  })),
}));

function renderCamera(position: 'front' | 'back') {
  const props = { ref: createRef<PhotoCameraHandle>(), onError: jest.fn() };
  render(<PhotoCamera {...props} position={position} isActive />);
  return props;
}

afterEach(() => jest.useRealTimers());

test('a photo is a JPEG with a file URI', async () => {
  const { ref } = renderCamera('front');

  expect(await ref.current?.takePhoto()).toMatchObject({
    uri: `file://${mockFilePath}`,
    mimeType: 'image/jpeg',
  });
  expect(usePhotoOutput).toHaveBeenCalledWith(expect.objectContaining({ containerFormat: 'jpeg' }));
});

test('the camera at the requested position opens', () => {
  renderCamera('front');

  expect(screen.root.props.device).toEqual({ position: 'front' });
});

test('a photo has the orientation of the viewfinder', () => {
  renderCamera('front');

  expect(screen.root.props.orientationSource).toBe('interface');
});

test('a phone without that camera reports an error', () => {
  jest.useFakeTimers();
  const { onError } = renderCamera('back');

  act(() => jest.runOnlyPendingTimers());

  expect(onError).toHaveBeenCalledWith(new Error('No back camera'));
});
