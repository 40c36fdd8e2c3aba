import { useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useNotices } from '@/context/notices';

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_REACH = 24;

type Tap = { at: number; x: number; y: number };

/** Shared by all buttons: a double tap's second half can land on the next screen's button. */
let lastSavingTap: Tap = { at: 0, x: 0, y: 0 };

function tapOf(event: GestureResponderEvent | undefined): Tap {
  return { at: Date.now(), x: event?.nativeEvent.pageX ?? NaN, y: event?.nativeEvent.pageY ?? NaN };
}

function isSecondHalf({ at, x, y }: Tap): boolean {
  const isNear = Math.hypot(x - lastSavingTap.x, y - lastSavingTap.y) < DOUBLE_TAP_REACH;
  return isNear && Math.abs(at - lastSavingTap.at) < DOUBLE_TAP_MS;
}

function rememberTap(tap: Tap): void {
  lastSavingTap = tap;
}

type Press = { press(event?: GestureResponderEvent): void; isBusy: boolean };

/** Runs a tap's action. If it is asynchronous, a double tap runs it once, and a failure is shown. */
export function usePress(action: () => unknown): Press {
  const { notifyError } = useNotices();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  function press(event?: GestureResponderEvent): void {
    const tap = tapOf(event);
    if (isRunning.current || isSecondHalf(tap)) return;
    const result = action();
    if (!(result instanceof Promise)) return;

    rememberTap(tap);
    setIsBusy((isRunning.current = true));
    void result.catch(notifyError).finally(() => setIsBusy((isRunning.current = false)));
  }
  return { press, isBusy };
}
