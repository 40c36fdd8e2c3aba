import { deliverySchema } from '@shelfround/domain';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useToday } from '@/hooks/core/useToday';
import { assignOrders, listDriversFor, type DispatchOrder } from '@/services/entities/dispatch';
import { Button } from '../buttons/Button';
import { Sheet } from '../dialogs/Sheet';
import { ChoiceField } from '../form/ChoiceField';
import { DayField } from '../form/DayField';
import { Banner } from '../ui/Banner';

const schema = deliverySchema.pick({ driverId: true, date: true });

type Props = { chosen: DispatchOrder[]; onDone(): void; onClose(): void };

export function AssignSheet({ chosen, onDone, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const drivers = useLocalQuery(listDriversFor, [
    ...new Set(chosen.map(({ territoryId }) => territoryId)),
  ]).data;
  const { control, handleSubmit, setValue } = useSchemaForm(schema, { date: useToday() });
  const soleDriverId = drivers?.length === 1 ? drivers[0]?.id : undefined;
  useEffect(() => {
    if (soleDriverId) setValue('driverId', soleDriverId);
  }, [soleDriverId, setValue]);

  const assign = handleSubmit(async ({ driverId, date }) => {
    await assignOrders(store, chosen, driverId, date);
    onDone();
  });

  return (
    <Sheet title={t('dispatch.assignTitle', { count: chosen.length })} onClose={onClose}>
      {drivers?.length === 0 ? (
        <Banner tone="warning" message={t('dispatch.noDriver')} />
      ) : (
        <>
          <ChoiceField
            control={control}
            name="driverId"
            label={t('roles.driver')}
            choices={(drivers ?? []).map(({ id, name }) => ({ value: id, label: name }))}
          />
          <DayField control={control} name="date" label={t('dispatch.date')} />
          <Button label={t('dispatch.send')} onPress={() => assign()} />
        </>
      )}
    </Sheet>
  );
}
