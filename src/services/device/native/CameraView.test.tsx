import { act, render, screen } from '@testing-library/react-native';
import { CameraView } from './CameraView';

const mockSetTorchMode = jest.fn();

jest.mock('react-native-vision-camera', () => ({
  Camera({ ref, ...props }) {
    const { createElement, useImperativeHandle } = require('react');
    useImperativeHandle(ref, () => ({ controller: { setTorchMode: mockSetTorchMode } }));
    return createElement('Camera', props);
  },
  useCameraDevice: () => ({ hasTorch: true }),
}));

const startCamera = () => act(async () => screen.root.props.onStarted());

beforeEach(() => mockSetTorchMode.mockReset().mockResolvedValue(undefined));

test('the torch is set only once the camera has started', async () => {
  render(<CameraView output={{}} isActive isTorchOn onError={jest.fn()} />);
  expect(mockSetTorchMode).not.toHaveBeenCalled();

  await startCamera();

  expect(mockSetTorchMode.mock.calls).toEqual([['on']]);
});

test('a cancelled torch request is no camera error', async () => {
  const onError = jest.fn();
  mockSetTorchMode.mockRejectedValue(new Error('Camera is not active'));
  render(<CameraView output={{}} isActive isTorchOn onError={onError} />);

  await startCamera();

  expect(onError).not.toHaveBeenCalled();
});
