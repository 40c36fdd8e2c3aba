import type { DirectionsOpener } from '@/services/device/directions';
import { formatPoint } from '@/utils/format';

export const openDirections: DirectionsOpener = async (to) =>
  alert(`A phone would open its maps app with directions to ${formatPoint(to)}.`);
