import type { Visit } from '@shelfround/domain';
import { useDevice } from '@/context/device';
import { useSession } from '@/context/session';
import { freshFix } from '@/services/core/position';
import type { Fix } from '@/services/device/location';
import { checkIn, visitNow } from '@/services/entities/visits';

type CheckIn = {
  checkIn(visitId: string): Promise<Visit>;
  visitNow(customerId: string): Promise<Visit>;
};

export function useCheckIn(): CheckIn {
  const { store } = useSession();
  const { locator } = useDevice();

  async function locate(): Promise<Fix | null> {
    await locator.askPermission();
    return freshFix(locator);
  }
  return {
    checkIn: async (visitId) => checkIn(store, visitId, await locate()),
    visitNow: async (customerId) => visitNow(store, customerId, await locate()),
  };
}
