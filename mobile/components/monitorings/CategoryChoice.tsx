import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listCategories } from '@/services/entities/monitorings';
import { Picker } from '../dialogs/Picker';
import type { Named, PickerSource } from '../dialogs/pickerSources';
import { Field } from '../form/Field';
import { Row } from '../layout/Stack';
import { Chip } from '../ui/Chips';

const CATEGORIES: PickerSource<Named> = {
  icon: 'category',
  list: listCategories,
  find: async (_store, id) => ({ id, name: id }),
};

type Props = { chosen: string[]; onChange(chosen: string[]): void };

export function CategoryChoice({ chosen, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const without = (name: string): string[] => chosen.filter((other) => other !== name);
  return (
    <Field label={t('monitorings.categories')} hint={t('monitorings.categoriesHint')} optional>
      <Row style={styles.chips}>
        {chosen.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            selected
            icon="close"
            label={name}
            onPress={() => void onChange(without(name))}
          />
        ))}
        <Chip icon="add" label={t('monitorings.addCategory')} onPress={() => setIsOpen(true)} />
      </Row>
      {isOpen && (
        <Picker
          title={t('monitorings.addCategory')}
          source={CATEGORIES}
          onPick={({ name }) => onChange([...without(name), name])}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { flexWrap: 'wrap', rowGap: 0 } });
