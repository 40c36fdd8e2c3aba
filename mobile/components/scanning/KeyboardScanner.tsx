import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { ScannerKeysContext, type ScannerKeys } from '@/context/scannerKeys';

const REFOCUS_MS = 250;

type Props = { isPaused: boolean; onCode(code: string): void; children: ReactNode };

/** Phones give keys only to a focused field. An unseen one holds the focus whenever no other does. */
export function KeyboardScanner({ isPaused, onCode, children }: Props): ReactNode {
  const catcher = useRef<TextInput>(null);
  const other = useRef<TextInput>(null);
  const isListening = useIsFocused() && !isPaused;

  useEffect(() => {
    const field = catcher.current;
    if (!isListening) return;
    const timer = setInterval(() => !other.current?.isFocused() && field?.focus(), REFOCUS_MS);
    return () => {
      clearInterval(timer);
      field?.blur();
    };
  }, [isListening]);

  const keys = useMemo<ScannerKeys>(
    () => ({
      onFocus: (field) => void (other.current = field),
      onCode(code) {
        catcher.current?.focus();
        onCode(code);
      },
    }),
    [onCode],
  );

  return (
    <ScannerKeysContext value={keys}>
      {children}
      <TextInput
        ref={catcher}
        aria-hidden
        showSoftInputOnFocus={false}
        caretHidden
        autoCapitalize="none"
        autoCorrect={false}
        blurOnSubmit={false}
        onSubmitEditing={({ nativeEvent: { text } }) => {
          catcher.current?.clear();
          if (text.trim()) onCode(text.trim());
        }}
        style={styles.unseen}
      />
    </ScannerKeysContext>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', top: 0, width: 1, height: 1, opacity: 0 },
});
