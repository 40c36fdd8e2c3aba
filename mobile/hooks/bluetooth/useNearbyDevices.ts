import { useEffect, useState } from 'react';
import { useDevice } from '@/context/device';
import { requireAccess } from '@/services/bluetooth/link';
import type { Peripheral } from '@/services/device/bluetooth';

const SEARCH_MS = 8000;

type Search = { found: Peripheral[]; isOver: boolean; fault: unknown };

/** One search, from mounting until its time is up. */
export function useNearbyDevices(): Search {
  const { bluetooth } = useDevice();
  const [found, setFound] = useState<Peripheral[]>([]);
  const [end, setEnd] = useState<{ fault: unknown }>();

  useEffect(() => {
    const search = new AbortController();
    async function run(): Promise<void> {
      await requireAccess(bluetooth, 'scan');
      setTimeout(() => search.abort(), SEARCH_MS);
      await bluetooth.scan(
        (one) => setFound((all) => (all.some(({ id }) => id === one.id) ? all : [...all, one])),
        search.signal,
      );
    }
    run().then(
      () => setEnd({ fault: null }),
      (fault: unknown) => setEnd({ fault }),
    );
    return () => search.abort();
  }, [bluetooth]);

  return { found, isOver: Boolean(end), fault: end?.fault };
}
