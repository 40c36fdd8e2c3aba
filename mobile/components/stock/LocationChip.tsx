import type { StockLocation } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocationChoice } from '@/hooks/stock/useChosenLocation';
import {
  findLocation,
  listLocations,
  type LocationFilter,
  type LocationSummary,
} from '@/services/entities/locations';
import { Picker } from '../dialogs/Picker';
import type { PickerSource } from '../dialogs/pickerSources';
import { Select } from '../form/Input';
import type { IconName } from '../ui/Icon';

export const LOCATION_ICONS: Record<StockLocation['kind'], IconName> = {
  warehouse: 'warehouse',
  van: 'local-shipping',
};

export function locationsWhere(filter: LocationFilter): PickerSource<LocationSummary> {
  return {
    icon: 'warehouse',
    list: listLocations,
    filter,
    find: findLocation,
    subtitle: ({ holderName }) => holderName,
  };
}

type Props = { choice: LocationChoice; kind?: StockLocation['kind'] };

/** Shows nothing where there is no other location to choose. */
export function LocationChip({ choice: { location, choices, choose }, kind }: Props): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  if (!location || choices.length < 2) return null;
  return (
    <>
      <Select
        label={t('locations.one')}
        icon={LOCATION_ICONS[location.kind]}
        value={location.name}
        placeholder=""
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <Picker
          title={t('locations.one')}
          source={locationsWhere({ kind })}
          onPick={({ id }) => choose(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
