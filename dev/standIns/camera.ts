import { camera as phoneCamera, type Camera } from '@/services/device/camera';
import { useConditions } from '../panel/conditions';

/** The real camera, unless the panel denies it. */
export const camera: Camera = {
  ...phoneCamera,
  askPermission: async () => useConditions.getState().allowsCamera && phoneCamera.askPermission(),
};
