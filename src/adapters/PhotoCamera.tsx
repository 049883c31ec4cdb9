import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { createLocalFile } from './localFile';
import type { LocalFile, PhotoCameraProps } from './types';

const JPEG_QUALITY = 0.6;

export function PhotoCamera({ ref, facing, onReady, onError }: PhotoCameraProps) {
  const camera = useRef<CameraView>(null);

  async function takePhoto(): Promise<LocalFile> {
    const picture = await camera.current?.takePictureAsync({ quality: JPEG_QUALITY });
    if (!picture) throw new Error('takePhoto was called while the camera was not mounted.');
    return createLocalFile({ uri: picture.uri, name: 'photo.jpg', type: 'image/jpeg' });
  }
  useImperativeHandle(ref, () => ({ takePhoto }));

  return (
    <CameraView
      facing={facing}
      onCameraReady={() => onReady()}
      onMountError={() => onError()}
      ref={camera}
      style={StyleSheet.absoluteFill}
    />
  );
}
