import type { Point } from '@shelfround/domain';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import type { CustomerForm } from '@/hooks/customers/useCustomerForm';
import { findTerritoryAt } from '@/services/entities/borders';
import { territoryLineage } from '@/services/entities/territories';
import { Banner } from '../ui/Banner';

type Props = { form: CustomerForm; pin: Point | null; isNew: boolean };

const AS_EDIT = { shouldDirty: true, shouldValidate: true };

/** Gives a new customer the territory that its pin lies in. One that the user chose is only questioned. */
export function TerritorySuggestion({ form, pin, isNew }: Props): ReactNode {
  const { t } = useTranslation();
  const chosenId = useWatch({ control: form.control, name: 'territoryId' });
  const lineage = useLocalQuery(territoryLineage, chosenId).data;
  const suggested = useLocalQuery(findTerritoryAt, pin).data;
  const prefilledId = useRef(chosenId);

  useEffect(() => {
    if (!isNew || !suggested || form.getValues('territoryId') !== prefilledId.current) return;
    form.setValue('territoryId', (prefilledId.current = suggested.id), AS_EDIT);
  }, [form, isNew, suggested]);

  if (!suggested || !lineage || lineage.includes(suggested.id)) return null;
  return (
    <Banner
      tone="info"
      icon="public"
      message={t('pins.liesIn', { name: suggested.name })}
      action={{
        label: t('pins.useTerritory'),
        onPress: () => form.setValue('territoryId', suggested.id, AS_EDIT),
      }}
    />
  );
}
