import { decimalPlaces, parseTypedNumber } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { Input, type InputProps } from './Input';

/** Empty is null. Text that is not a number is NaN, which every schema refuses. */
type Value = number | null;

export type NumberInputProps = Omit<InputProps, 'value' | 'onChange'> & {
  value: Value;
  /** A value that was not typed shows at least this many. */
  decimals?: number;
  onChange(value: Value): void;
};

function valueOf(typed: string): Value {
  return typed.trim() ? parseTypedNumber(typed) : null;
}

function textOf(value: Value, decimals: number): string {
  if (value === null || !Number.isFinite(value)) return '';
  return value.toFixed(Math.max(decimals, decimalPlaces(value)));
}

export function NumberInput({
  value,
  decimals = 0,
  onChange,
  ...rest
}: NumberInputProps): ReactNode {
  const [typed, setTyped] = useState('');
  return (
    <Input
      keyboardType="decimal-pad"
      {...rest}
      // What was typed stays as typed ("12," or "12.50") for as long as it means the value.
      value={Object.is(valueOf(typed), value) ? typed : textOf(value, decimals)}
      onChangeText={(text) => {
        setTyped(text);
        onChange(valueOf(text));
      }}
    />
  );
}
