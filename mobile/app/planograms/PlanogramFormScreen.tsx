import type { StaticScreenProps } from '@react-navigation/native';
import { planogramSchema, type Planogram, type Slot } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { CUSTOMERS } from '@/components/dialogs/pickerSources';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { WithRecord } from '@/components/form/WithRecord';
import { ShelfField } from '@/components/planograms/ShelfField';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { useSession } from '@/context/session';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useFileUri } from '@/hooks/media/useFileUri';
import { t as translate } from '@/locales';
import { deletePlanogram, findPlanogram, savePlanogram } from '@/services/entities/planograms';

const { name, customerId } = planogramSchema.shape;
const editSchema = z.object({
  name: name.unwrap().min(1),
  customerId,
  /** Where a newly chosen image lies until it is saved. */
  imageUri: z.string(),
  slots: z.custom<Slot[]>((slots) => planogramSchema.shape.slots.min(1).safeParse(slots).success, {
    error: () => translate('planograms.needsSlots'),
  }),
});
const createSchema = editSchema.extend({
  imageUri: z.string().min(1, { error: () => translate('planograms.needsImage') }),
});

export function PlanogramFormScreen({
  route,
}: StaticScreenProps<{ id: string } | undefined>): ReactNode {
  return (
    <WithRecord id={route.params?.id} find={findPlanogram}>
      {(planogram) => <PlanogramForm planogram={planogram} />}
    </WithRecord>
  );
}

function PlanogramForm({ planogram }: { planogram: Planogram | undefined }): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const form = useSchemaForm(planogram ? editSchema : createSchema, {
    name: '',
    customerId: null,
    slots: [],
    imageUri: '',
    ...planogram,
  });
  const { control } = form;
  const image = useController({ control, name: 'imageUri' });
  const slots = useController({ control, name: 'slots' });
  const storedUri = useFileUri(planogram?.imageId).data;
  return (
    <FormScreen
      title={t(planogram ? 'planograms.edit' : 'planograms.new')}
      form={form}
      onSave={(values) => savePlanogram(store, planogram, values)}
      deletion={
        planogram && {
          name: planogram.name,
          message: t('planograms.deleteMessage'),
          onDelete: () => deletePlanogram(store, planogram),
        }
      }
    >
      {planogram && <RefusalBanner recordId={planogram.id} />}
      <TextField control={control} name="name" label={t('planograms.name')} />
      <ShelfField
        uri={image.field.value || storedUri}
        slots={slots.field.value}
        error={(image.fieldState.error ?? slots.fieldState.error)?.message}
        onImage={image.field.onChange}
        onSlots={slots.field.onChange}
      />
      <PickerField
        control={control}
        name="customerId"
        label={t('planograms.customer')}
        hint={t('planograms.customerHint')}
        source={CUSTOMERS}
        optional
      />
    </FormScreen>
  );
}
