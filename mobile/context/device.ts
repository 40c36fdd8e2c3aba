import type { Device } from '@/services/device';
import { requiredContext } from './required';

export const [DeviceContext, useDevice] = requiredContext<Device>('device');
