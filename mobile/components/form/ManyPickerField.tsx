import { useState, type ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { space } from '@/styles/theme';
import { ManyPicker } from '../dialogs/ManyPicker';
import type { Named, PickerSource } from '../dialogs/pickerSources';
import { Chip } from '../ui/Chips';
import { Field, type Bound } from './Field';

const NAMES_SHOWN = 4;

type Props<Values extends FieldValues, Output, T extends Named> = Bound<Values, Output> & {
  source: PickerSource<T>;
  addLabel: string;
  byTerritory?: boolean;
  /** A field whose error depends on this one. */
  affects?: FieldPath<Values>;
  /** More chips, for other ways to choose. */
  children?: ReactNode;
};

/** Holds several records' ids, and shows the first few names. */
export function ManyPickerField<Values extends FieldValues, Output, T extends Named>({
  control,
  name,
  source,
  addLabel,
  byTerritory,
  affects,
  children,
  ...labelling
}: Props<Values, Output, T>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control, name, rules: { deps: affects } });
  const ids = field.value as string[];
  const change = (chosen: string[]): void => void field.onChange(chosen);
  return (
    <Field {...labelling} error={fieldState.error?.message}>
      <View style={styles.chips}>
        {ids.slice(0, NAMES_SHOWN).map((id) => (
          <ChosenChip
            key={id}
            id={id}
            find={source.find}
            onRemove={() => change(ids.filter((other) => other !== id))}
          />
        ))}
        {ids.length > NAMES_SHOWN && (
          <Chip
            selected
            label={t('choosing.more', { count: ids.length - NAMES_SHOWN })}
            onPress={() => setIsOpen(true)}
          />
        )}
        <Chip icon="add" label={addLabel} onPress={() => setIsOpen(true)} />
        {children}
      </View>
      {isOpen && (
        <ManyPicker
          title={labelling.label}
          source={source}
          byTerritory={byTerritory}
          ids={ids}
          onChange={change}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

function ChosenChip({
  id,
  find,
  onRemove,
}: Pick<PickerSource<Named>, 'find'> & { id: string; onRemove(): void }): ReactNode {
  const name = useLocalQuery(find, id).data?.name ?? '';
  return <Chip role="checkbox" selected icon="close" label={name} onPress={onRemove} />;
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
