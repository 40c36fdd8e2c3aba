import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { IconButton } from '../buttons/IconButton';
import type { Action } from '../buttons/Touchable';
import { Picker } from '../dialogs/Picker';
import type { Named, PickerSource } from '../dialogs/pickerSources';
import { Field, type Bound, type Labelling } from './Field';
import { Select } from './Input';

type SelectProps<T extends Named> = Labelling & {
  source: PickerSource<T>;
  value: string | null;
  error?: string;
  /** Another way to choose, at the right. */
  end?: ReactNode;
  /** Offered for when the record does not exist yet. */
  create?: Action;
  onChange(id: string | null): void;
};

/** Holds a record's id, and shows its name. */
export function RecordSelect<T extends Named>({
  source,
  value,
  error,
  end,
  create,
  onChange,
  ...labelling
}: SelectProps<T>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = useLocalQuery(source.find, value ?? '').data;
  const { label, optional } = labelling;
  return (
    <Field {...labelling} error={error}>
      <Select
        label={label}
        icon={source.icon}
        value={chosen?.name}
        placeholder={t(optional ? 'common.none' : 'common.choose')}
        invalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
        end={
          end ??
          (optional && chosen && (
            <IconButton
              icon="close"
              label={t('common.clear', { name: label })}
              onPress={() => void onChange(null)}
            />
          ))
        }
      />
      {isOpen && (
        <Picker
          title={label}
          source={source}
          create={create}
          onPick={({ id }) => onChange(id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

export function PickerField<Values extends FieldValues, Output, T extends Named>({
  control,
  name,
  ...rest
}: Bound<Values, Output> & Pick<SelectProps<T>, 'source' | 'create'>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <RecordSelect
      {...rest}
      value={field.value ?? null}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
