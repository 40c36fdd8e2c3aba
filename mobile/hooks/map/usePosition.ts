import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '@/context/device';
import { freshFix, lastFix } from '@/services/core/position';
import type { Fix } from '@/services/device/location';
import { useForeground } from '../core/useForeground';

/** Renders again with each fix, so call it in the smallest component that needs it. */
export function usePosition(): Fix | null {
  return useStore(lastFix, ({ fix }) => fix);
}

export function useHasPosition(): boolean {
  return useStore(lastFix, ({ fix }) => fix !== null);
}

/** Gets a fix for the document that the screen makes. Nothing waits for it, and nobody is prompted. */
export function useDocumentFix(): void {
  const { locator } = useDevice();
  useFocusEffect(useCallback(() => void freshFix(locator), [locator]));
}

/** Keeps the position fresh while the screen is focused, without rendering that screen again. */
export function usePositionWatch(): { isDenied: boolean } {
  const { locator } = useDevice();
  const [isAllowed, setIsAllowed] = useState<boolean>();

  useFocusEffect(useCallback(() => void locator.askPermission().then(setIsAllowed), [locator]));
  useForeground(() => void locator.isAllowed().then(setIsAllowed));

  useFocusEffect(
    useCallback(() => {
      if (isAllowed === false) lastFix.setState({ fix: null });
      if (!isAllowed) return;
      // A watch may say nothing until the phone moves.
      void freshFix(locator);
      // It fails if location is switched off for the whole phone. The map then has no dot.
      const watching = locator.watch((fix) => lastFix.setState({ fix })).catch(() => null);
      return () => void watching.then((stop) => stop?.());
    }, [locator, isAllowed]),
  );
  return { isDenied: isAllowed === false };
}
