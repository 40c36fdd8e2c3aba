import { useCallback, useState } from 'react';

/** Counts the fields that are showing an error. Each reports its own, and gets a way to take it back. */
export function useFaults(): { hasFaults: boolean; onFault(): () => void } {
  const [count, setCount] = useState(0);
  const onFault = useCallback(() => {
    setCount((before) => before + 1);
    return () => setCount((before) => before - 1);
  }, []);
  return { hasFaults: count > 0, onFault };
}
