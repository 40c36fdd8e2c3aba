import { createContext } from 'react';
import type { TextInput } from 'react-native';

/** On a screen that scans: how its text fields pass on what a keyboard-type scanner sends them. */
export type ScannerKeys = { onCode(code: string): void; onFocus(field: TextInput | null): void };

export const ScannerKeysContext = createContext<ScannerKeys | null>(null);
