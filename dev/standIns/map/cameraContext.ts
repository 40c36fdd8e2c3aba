import { requiredContext } from '@/context/required';
import type { Camera } from './projection';

export const [CameraContext, useCamera] = requiredContext<Camera>('map');
