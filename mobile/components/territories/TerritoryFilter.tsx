import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { listTerritories } from '@/services/entities/territories';
import { IconButton } from '../buttons/IconButton';
import { Picker } from '../dialogs/Picker';
import { TERRITORIES, type Named } from '../dialogs/pickerSources';
import { Row } from '../layout/Stack';
import { Chip } from '../ui/Chips';

type Props = { value: Named | null; onChange(territory: Named | null): void };

/** Shows nothing to a user who has only one territory. */
export function TerritoryFilter({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const hasChoice = useLocalQuery(listTerritories, { search: '', limit: 2 }).data?.length === 2;
  if (!hasChoice && !value) return null;
  return (
    <Row gap="xs">
      <Chip
        icon="filter-list"
        label={value?.name ?? t('customers.allTerritories')}
        selected={Boolean(value)}
        onPress={() => setIsPicking(true)}
      />
      {value && (
        <IconButton
          icon="close"
          label={t('customers.allTerritories')}
          onPress={() => onChange(null)}
        />
      )}
      {isPicking && (
        <Picker
          title={t('customers.territory')}
          source={TERRITORIES}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}
