import { use, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { ScannerKeysContext } from '@/context/scannerKeys';
import { KeyBurst } from '@/utils/KeyBurst';

/** A bare text input. On a screen that scans, a code typed into it by a scanner is taken out again. */
export function TextBox({ ref, ...props }: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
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
        const scan = burst.enter(Date.now());
        if (!scan) return props.onSubmitEditing?.(event);
        props.onChangeText?.(scan.before);
        scanner.onCode(scan.code);
      }}
    />
  );
}
