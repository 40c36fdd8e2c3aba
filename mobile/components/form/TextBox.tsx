import { use, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { ScannerKeysContext } from '@/context/scannerKeys';
import { KeyBurst } from '@/utils/KeyBurst';

function keyboardDefaults({ multiline, returnKeyType }: TextInputProps): TextInputProps {
  // On iOS the page follows the caret only if the field itself cannot scroll.
  if (multiline) return { scrollEnabled: false };
  // The keyboard stays up on the way to the next field.
  if (returnKeyType === 'next') return { submitBehavior: 'submit' };
  // Without it, iOS gives a number pad no way to close.
  return { returnKeyType: 'done' };
}

/** A bare text input. On a screen that scans, a code typed into it by a scanner is taken out again. */
export function TextBox({ ref, ...given }: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const props = { ...keyboardDefaults(given), ...given };
  const scanner = use(ScannerKeysContext);
  const field = useRef<TextInput>(null);
  const [burst] = useState(() => new KeyBurst());
  useImperativeHandle(ref, () => field.current as TextInput, []);
  if (!scanner) return <TextInput {...props} ref={field} />;

  return (
    <TextInput
      {...props}
      ref={field}
      onFocus={(event) => {
        if (props.selectTextOnFocus) burst.selectAll();
        scanner.onFocus(field.current);
        props.onFocus?.(event);
      }}
      onChangeText={(text) => {
        burst.change(props.value ?? '', text, Date.now());
        props.onChangeText?.(text);
      }}
      onSubmitEditing={(event) => {
        const scan = burst.enter(Date.now(), props.keyboardType === 'number-pad');
        if (!scan) return props.onSubmitEditing?.(event);
        props.onChangeText?.(scan.before);
        scanner.onCode(scan.code);
      }}
    />
  );
}
