import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDevice } from '@/context/device';
import { listenToScanner } from '@/services/bluetooth/scanner';
import { usePairings } from './usePairings';

/**
 * Hears the paired scanner while the screen is in front. A new `onCode` connects afresh, so keep it the same.
 * Gives its fault: null if connected, undefined if not known yet.
 */
export function useBluetoothScanner(onCode: (code: string) => void): unknown {
  const { bluetooth } = useDevice();
  const scanner = usePairings()[0]?.scanner;
  const [fault, setFault] = useState<unknown>();

  useFocusEffect(
    useCallback(() => {
      if (!scanner) return;
      const listening = new AbortController();
      void listenToScanner(bluetooth, scanner, { onCode, onFault: setFault }, listening.signal);
      return () => listening.abort();
    }, [bluetooth, scanner, onCode]),
  );
  return fault;
}
