import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { Field, type Bound } from './Field';
import { NumberInput } from './NumberInput';

const KEYPADS = {
  decimal: 'decimal-pad',
  whole: 'number-pad',
  // iOS has no number pad with a minus.
  signed: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
} as const;

type Props<Values extends FieldValues, Output> = Bound<Values, Output> & {
  keypad?: keyof typeof KEYPADS;
  decimals?: number;
};

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  keypad = 'decimal',
  decimals,
  ...labelling
}: Props<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field {...labelling} error={error?.message}>
      <NumberInput
        ref={ref}
        aria-label={labelling.label}
        keyboardType={KEYPADS[keypad]}
        decimals={decimals}
        invalid={Boolean(error)}
        value={value ?? null}
        onChange={onChange}
      />
    </Field>
  );
}
