import type { StaticScreenProps } from '@react-navigation/native';
import { locationSchema, type StockLocation } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usersWith } from '@/components/dialogs/pickerSources';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { WithRecord } from '@/components/form/WithRecord';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { useSession } from '@/context/session';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { deleteLocation, findLocation, saveLocation } from '@/services/entities/locations';

const schema = locationSchema.omit({ id: true, updatedAt: true });

export function LocationFormScreen({
  route,
}: StaticScreenProps<{ id: string } | undefined>): ReactNode {
  return (
    <WithRecord id={route.params?.id} find={findLocation}>
      {(location) => <LocationForm location={location} />}
    </WithRecord>
  );
}

function LocationForm({ location }: { location: StockLocation | undefined }): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const form = useSchemaForm(schema, location ?? { name: '', code: '', kind: 'warehouse' });
  const { control } = form;
  const isVan = useWatch({ control, name: 'kind' }) === 'van';
  const kinds = schema.shape.kind.options.map((value) => ({
    value,
    label: t(`locations.kinds.${value}`),
  }));
  return (
    <FormScreen
      title={t(location ? 'locations.edit' : 'locations.new')}
      form={form}
      onSave={(values) => saveLocation(store, location?.id, values)}
      deletion={
        location && {
          name: location.name,
          message: t('locations.deleteMessage'),
          onDelete: () => deleteLocation(store, location),
        }
      }
    >
      {location && <RefusalBanner recordId={location.id} />}
      <ChoiceField control={control} name="kind" label={t('locations.kind')} choices={kinds} />
      <TextField control={control} name="name" label={t('locations.name')} />
      <TextField
        control={control}
        name="code"
        label={t('locations.code')}
        hint={t('locations.codeHint')}
        autoCapitalize="characters"
      />
      {isVan && (
        <PickerField
          control={control}
          name="userId"
          label={t('locations.holder')}
          hint={t('locations.holderHint')}
          source={usersWith(['driver', 'rep'])}
          optional
        />
      )}
    </FormScreen>
  );
}
