import { useState, type ReactNode } from 'react';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { Picker } from '../dialogs/Picker';
import type { Named, PickerSource } from '../dialogs/pickerSources';
import { Chip } from '../ui/Chips';

type Props<T extends Named> = {
  title: string;
  /** Shown while nothing is chosen. */
  allLabel: string;
  source: PickerSource<T>;
  id: string | undefined;
  onChange(id: string | undefined): void;
};

/** Narrows a report to one record. A second tap lifts the filter. */
export function FilterChip<T extends Named>({
  title,
  allLabel,
  source,
  id,
  onChange,
}: Props<T>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const name = useLocalQuery(source.find, id ?? '').data?.name;
  if (id)
    return (
      <Chip
        role="checkbox"
        selected
        icon="close"
        label={name ?? title}
        onPress={() => onChange(undefined)}
      />
    );
  return (
    <>
      <Chip icon={source.icon} label={allLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Picker
          title={title}
          source={source}
          onPick={(picked) => onChange(picked.id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
