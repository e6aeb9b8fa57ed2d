import { useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { LocalFile } from '../../src/services/device/files';
import type { PhotoCameraProps } from '../../src/services/device/photoCamera';
import { getSceneUri, SCENE_SIZE } from './cameraScenes';

async function renderJpeg(sceneUri: string): Promise<LocalFile> {
  const image = Object.assign(document.createElement('img'), { src: sceneUri });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), SCENE_SIZE);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return { uri: canvas.toDataURL('image/jpeg'), name: 'photo.jpg', mimeType: 'image/jpeg' };
}

/** Taking a photo needs a browser's canvas. In Jest, pass `renderApp` another `PhotoCamera`. */
export function PhotoCamera({ ref, position }: PhotoCameraProps) {
  const uri = getSceneUri(position);
  useImperativeHandle(ref, () => ({ takePhoto: () => renderJpeg(uri) }));
  return <Image source={{ uri }} style={StyleSheet.absoluteFill} aria-hidden />;
}
