import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Switch } from 'react-native';
import { usePress } from '@/hooks/core/usePress';
import { usePalette } from '@/styles/theme';
import { Item } from '../data/Item';
import type { Bound } from './Field';

type Props = { label: string; hint?: string; value: boolean; onChange(value: boolean): unknown };

export function Toggle({ label, hint, value, onChange }: Props): ReactNode {
  const colors = usePalette();
  const { press } = usePress(() => onChange(!value));
  const track = { true: colors.primary, false: colors.fieldBorder };
  return (
    <Item
      title={label}
      subtitle={hint}
      end={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={() => press()}
          trackColor={track}
          thumbColor={colors.onPrimary}
        />
      }
    />
  );
}

export function ToggleField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: Bound<Values, Output>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Toggle
      label={label}
      hint={hint}
      value={Boolean(field.value)}
      onChange={(value) => void field.onChange(value)}
    />
  );
}
