// Asks for the camera. Only `granted` counts: Android's `canAskAgain` can be wrongly false.
import { Camera } from 'expo-camera';

import type { Services } from './services';

export const camera: Services['camera'] = {
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  hasAccess: async () => (await Camera.getCameraPermissionsAsync()).granted,
};
