import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { PhotoCamera } from './PhotoCamera';

const pictureFile = new File(Paths.cache, 'Camera', '1.jpg');
const takePictureAsync = jest.spyOn(CameraView.prototype, 'takePictureAsync').mockImplementation(async () => {
  pictureFile.create({ intermediates: true, overwrite: true });
  return { uri: pictureFile.uri };
});

function renderCamera(facing = 'front') {
  const props = { ref: createRef(), facing, onReady: jest.fn(), onError: jest.fn() };
  render(<PhotoCamera {...props} />);
  return { ...props, camera: screen.UNSAFE_getByType(CameraView) };
}

it.each(['front', 'back'])('uses the %s camera', (facing) => {
  expect(renderCamera(facing).camera.props.facing).toBe(facing);
});

it('reports that the camera is ready', () => {
  const { camera, onReady } = renderCamera();

  fireEvent(camera, 'cameraReady');

  expect(onReady).toHaveBeenCalledTimes(1);
});

it('reports a camera that cannot start', () => {
  const { camera, onError } = renderCamera();

  fireEvent(camera, 'mountError', { message: 'Camera could not be started' });

  expect(onError).toHaveBeenCalledTimes(1);
});

it('returns the picture for upload as JPEG', async () => {
  const photo = await renderCamera().ref.current.takePhoto();

  expect(photo.formPart).toEqual({ uri: pictureFile.uri, name: 'photo.jpg', type: 'image/jpeg' });
});

it('limits the file size through resolution and compression', async () => {
  const { camera, ref } = renderCamera();

  await ref.current.takePhoto();

  expect(camera.props.pictureSize).toBe(Platform.OS === 'android' ? '2560x1920' : 'Photo');
  expect(takePictureAsync).toHaveBeenCalledWith({ quality: 0.7 });
});

it('deletes the picture on remove', async () => {
  const photo = await renderCamera().ref.current.takePhoto();

  photo.remove();

  expect(pictureFile.exists).toBe(false);
});

it('deletes a picture that arrives after an unmount', async () => {
  const pendingPhoto = renderCamera().ref.current.takePhoto();

  screen.unmount();

  await expect(pendingPhoto).rejects.toThrow('unmounted');
  expect(pictureFile.exists).toBe(false);
});
