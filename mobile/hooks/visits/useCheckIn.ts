import type { Visit } from '@shelfround/domain';
import { useState } from 'react';
import { useDevice } from '@/context/device';
import { useSession } from '@/context/session';
import { askForFix } from '@/services/core/position';
import type { Fix } from '@/services/device/location';
import { checkIn, OutOfRange, visitNow } from '@/services/entities/visits';

type TooFar = { distanceM: number; explain(reason: string): Promise<void>; dismiss(): void };

/** `tooFar` is set while a check-in waits for its reason. */
export function useCheckIn(
  { customerId, visitId }: { customerId: string; visitId?: string },
  onCheckedIn: (visit: Visit) => void,
): { start(): Promise<void>; tooFar: TooFar | null } {
  const { store } = useSession();
  const { locator } = useDevice();
  const [tooFar, setTooFar] = useState<TooFar | null>(null);

  async function arrive(fix: Fix | null, reason?: string): Promise<void> {
    onCheckedIn(
      await (visitId
        ? checkIn(store, visitId, fix, reason)
        : visitNow(store, customerId, fix, reason)),
    );
  }

  async function start(): Promise<void> {
    const fix = await askForFix(locator);
    try {
      await arrive(fix);
    } catch (error) {
      if (!(error instanceof OutOfRange)) throw error;
      setTooFar({
        distanceM: error.distanceM,
        explain: (reason) => arrive(fix, reason),
        dismiss: () => setTooFar(null),
      });
    }
  }
  return { start, tooFar };
}
