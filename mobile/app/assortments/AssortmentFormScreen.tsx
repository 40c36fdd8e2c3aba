import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { assortmentSchema, type Assortment } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { WithRecord } from '@/components/form/WithRecord';
import { useSession } from '@/context/session';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { deleteAssortment, findAssortment, saveAssortment } from '@/services/entities/assortments';

const schema = assortmentSchema.pick({ name: true });

export function AssortmentFormScreen({
  route,
}: StaticScreenProps<{ id: string } | undefined>): ReactNode {
  return (
    <WithRecord id={route.params?.id} find={findAssortment}>
      {(assortment) => <AssortmentForm assortment={assortment} />}
    </WithRecord>
  );
}

function AssortmentForm({ assortment }: { assortment: Assortment | undefined }): ReactNode {
  const { t } = useTranslation();
  const { dispatch } = useNavigation();
  const { store } = useSession();
  const form = useSchemaForm(schema, { name: assortment?.name ?? '' });
  return (
    <FormScreen
      title={t(assortment ? 'assortments.edit' : 'assortments.new')}
      form={form}
      onSave={({ name }) => saveAssortment(store, assortment?.id, name)}
      onSaved={
        assortment ? undefined : ({ id }) => dispatch(StackActions.replace('Assortment', { id }))
      }
      deletion={
        assortment && {
          name: assortment.name,
          message: t('assortments.deleteMessage'),
          onDelete: () => deleteAssortment(store, assortment),
          onDeleted: () => dispatch(StackActions.popTo('Assortments')),
        }
      }
    >
      <TextField
        control={form.control}
        name="name"
        label={t('assortments.name')}
        hint={t('assortments.nameHint')}
      />
    </FormScreen>
  );
}
