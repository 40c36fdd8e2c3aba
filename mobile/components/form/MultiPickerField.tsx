import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Item } from '../data/Item';
import { Picker } from '../dialogs/Picker';
import type { Named, PickerSource } from '../dialogs/pickerSources';
import { Panel } from '../layout/Panel';
import { Field, type Bound } from './Field';

type Props<Values extends FieldValues, Output, T extends Named> = Bound<Values, Output> & {
  source: PickerSource<T>;
  addLabel: string;
};

/** Holds several records' ids, and shows their names. */
export function MultiPickerField<Values extends FieldValues, Output, T extends Named>({
  control,
  name,
  source,
  addLabel,
  ...labelling
}: Props<Values, Output, T>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name });
  const ids = (field.value ?? []) as string[];
  return (
    <Field {...labelling} error={fieldState.error?.message}>
      {ids.length > 0 && (
        <Panel>
          {ids.map((id) => (
            <Chosen
              key={id}
              id={id}
              source={source}
              onRemove={() => void field.onChange(ids.filter((other) => other !== id))}
            />
          ))}
        </Panel>
      )}
      <Button kind="secondary" icon="add" label={addLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Picker
          title={labelling.label}
          source={source}
          onPick={({ id }) => void field.onChange([...new Set([...ids, id])])}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

function Chosen<T extends Named>({
  id,
  source,
  onRemove,
}: {
  id: string;
  source: PickerSource<T>;
  onRemove(): void;
}): ReactNode {
  const { t } = useTranslation();
  const name = useLocalQuery(source.find, id).data?.name ?? '';
  return (
    <Item
      icon={source.icon}
      title={name}
      end={<IconButton icon="close" label={t('common.clear', { name })} onPress={onRemove} />}
    />
  );
}
