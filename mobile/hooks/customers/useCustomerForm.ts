import { customerSchema, text, type Customer } from '@shelfround/domain';
import type { UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { useProfile } from '@/context/session';
import { t } from '@/locales';
import { useSchemaForm } from '../core/useSchemaForm';
import { useSoleTerritory } from '../territories/useSoleTerritory';

const editSchema = customerSchema
  .omit({ id: true, updatedAt: true, deleted: true })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), {
    path: ['lng'],
    error: () => t('customers.bothCoordinates'),
  });
const createSchema = editSchema.safeExtend({ code: text(64) });

export type CustomerForm = UseFormReturn<
  z.input<typeof editSchema>,
  unknown,
  z.output<typeof editSchema>
>;

export function useCustomerForm(customer: Customer | undefined): CustomerForm {
  const { territoryIds } = useProfile().user;
  const territoryId = territoryIds.length === 1 ? territoryIds[0] : undefined;
  const form: CustomerForm = useSchemaForm(
    customer ? editSchema : createSchema,
    customer ?? {
      code: '',
      name: '',
      address: '',
      territoryId,
      paymentTermsDays: 0,
      visitWeekdays: [],
      contacts: [],
    },
  );
  useSoleTerritory((id) => {
    if (!form.getValues('territoryId')) form.setValue('territoryId', id, { shouldValidate: true });
  });
  return form;
}
