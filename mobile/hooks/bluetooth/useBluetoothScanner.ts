import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '@/context/device';
import { listenToScanner } from '@/services/bluetooth/scanner';
import { usePairings } from './usePairings';

/** Hears the paired scanner while the screen is in front. Gives its fault: null if connected, undefined if not known yet. */
export function useBluetoothScanner(onCode: (code: string) => void): unknown {
  const { bluetooth } = useDevice();
  const scanner = usePairings()[0]?.scanner;
  const isFocused = useIsFocused();
  const [fault, setFault] = useState<unknown>();
  const report = useEffectEvent(onCode);

  useEffect(() => {
    if (!scanner || !isFocused) return;
    const listening = new AbortController();
    void listenToScanner(
      bluetooth,
      scanner,
      { onCode: (code) => report(code), onFault: setFault },
      listening.signal,
    );
    return () => listening.abort();
  }, [bluetooth, scanner, isFocused]);
  return fault;
}
