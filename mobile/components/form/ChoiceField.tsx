import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chips, type Choice } from '../ui/Chips';
import { Field, type Bound } from './Field';

type Props<Values extends FieldValues, Output> = Bound<Values, Output> & {
  choices: readonly Choice<unknown>[];
};

export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  choices,
  ...labelling
}: Props<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...labelling} error={fieldState.error?.message}>
      <Chips
        wrap
        choices={choices}
        value={field.value}
        onChange={(value) => void field.onChange(value)}
      />
    </Field>
  );
}
