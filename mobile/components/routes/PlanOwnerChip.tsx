import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { findUser } from '@/services/entities/users';
import { Picker } from '../dialogs/Picker';
import { SELLING_COLLEAGUES } from '../dialogs/pickerSources';
import { Chip } from '../ui/Chips';

/** Lets the office choose whose day it plans. */
export function PlanOwnerChip({
  userId,
  onChange,
}: {
  userId: string;
  onChange(id: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = useLocalQuery(findUser, userId).data?.name ?? '';
  return (
    <>
      <Chip icon="person" label={t('planner.for', { name })} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Picker
          title={t('planner.chooseUser')}
          source={SELLING_COLLEAGUES}
          onPick={({ id }) => onChange(id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
