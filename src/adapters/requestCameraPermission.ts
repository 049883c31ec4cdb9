import { Camera } from 'expo-camera';

export async function requestCameraPermission(): Promise<boolean> {
  const currentPermission = await Camera.getCameraPermissionsAsync();
  if (currentPermission.granted) return true;
  const requestedPermission = await Camera.requestCameraPermissionsAsync();
  return requestedPermission.granted;
}
