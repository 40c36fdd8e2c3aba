import type { User } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Picker } from '../dialogs/Picker';
import { SELLING_COLLEAGUES } from '../dialogs/pickerSources';
import { Chip } from '../ui/Chips';

/** Lets the office choose whose day it plans. */
export function PlanOwnerChip({
  name,
  onChange,
}: {
  name: string;
  onChange(owner: Pick<User, 'id' | 'name'>): void;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip icon="person" label={t('planner.for', { name })} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Picker
          title={t('planner.chooseUser')}
          source={SELLING_COLLEAGUES}
          onPick={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
