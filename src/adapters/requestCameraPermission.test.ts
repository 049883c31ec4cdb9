import { Camera } from 'expo-camera';

import { requestCameraPermission } from './requestCameraPermission';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

it('does not ask again for a granted permission', async () => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({ granted: true });

  expect(await requestCameraPermission()).toBe(true);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it.each([true, false])('resolves to the answer %s of the system prompt', async (granted) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({ granted: false });
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted });

  expect(await requestCameraPermission()).toBe(granted);
});
