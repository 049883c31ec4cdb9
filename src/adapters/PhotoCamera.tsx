import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { createLocalFile } from './temporaryFiles';
import type { LocalFile, PhotoCameraProps } from './types';

const JPEG_QUALITY = 0.7;
/**
 * Android defaults to the sensor's full resolution, which can exceed the server's limits, and falls back
 * to the nearest supported size. iOS accepts only its own presets.
 */
const PICTURE_SIZE = Platform.select({ android: '2560x1920', ios: 'Photo' });

export function PhotoCamera({ ref, facing, onReady, onError }: PhotoCameraProps) {
  const camera = useRef<CameraView>(null);

  async function takePhoto(): Promise<LocalFile> {
    const picture = await camera.current?.takePictureAsync({ quality: JPEG_QUALITY });
    if (!picture) throw new Error('takePhoto was called while PhotoCamera was not mounted.');
    const photo = createLocalFile({ uri: picture.uri, name: 'photo.jpg', type: 'image/jpeg' });
    if (!camera.current) {
      photo.remove();
      throw new Error('PhotoCamera was unmounted during takePhoto.');
    }
    return photo;
  }
  useImperativeHandle(ref, () => ({ takePhoto }));

  return (
    <CameraView
      facing={facing}
      onCameraReady={() => onReady()}
      onMountError={() => onError()}
      pictureSize={PICTURE_SIZE}
      ref={camera}
      style={StyleSheet.absoluteFill}
    />
  );
}
