import { useEffect } from 'react';
import { useSession } from '@/context/session';

/** For a screen that shows or opens others' latest work, which the next routine sync would bring too late. */
export function useSyncOnOpen(): void {
  const { sync } = useSession();
  useEffect(() => void sync.syncNow(), [sync]);
}
