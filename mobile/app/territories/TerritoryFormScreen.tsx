import type { StaticScreenProps } from '@react-navigation/native';
import { id, territorySchema, type Territory } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TERRITORIES } from '@/components/dialogs/pickerSources';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { WithRecord } from '@/components/form/WithRecord';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { BorderInput } from '@/components/territories/BorderInput';
import { TerritoryUsers } from '@/components/territories/TerritoryUsers';
import { useProfile, useSession } from '@/context/session';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import {
  createTerritory,
  deleteTerritory,
  findTerritory,
  updateTerritory,
} from '@/services/entities/territories';

const schema = territorySchema.pick({ name: true, code: true, parentId: true, polygon: true });
const childSchema = schema.extend({ parentId: schema.shape.parentId.pipe(id) });

export function TerritoryFormScreen({
  route,
}: StaticScreenProps<{ id: string } | undefined>): ReactNode {
  return (
    <WithRecord id={route.params?.id} find={findTerritory}>
      {(territory) => <TerritoryForm territory={territory} />}
    </WithRecord>
  );
}

function TerritoryForm({ territory }: { territory: Territory | undefined }): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const { role, territoryIds } = useProfile().user;
  // A supervisor makes territories only inside their own.
  const needsParent = role !== 'admin' && !territoryIds.includes(territory?.id ?? '');
  const form = useSchemaForm(
    needsParent ? childSchema : schema,
    territory ?? { name: '', parentId: needsParent ? territoryIds[0] : null },
  );
  return (
    <FormScreen
      title={t(territory ? 'territories.edit' : 'territories.new')}
      form={form}
      onSave={(values, changes) =>
        territory ? updateTerritory(store, territory.id, changes) : createTerritory(store, values)
      }
      deletion={
        territory && {
          name: territory.name,
          message: t('territories.deleteMessage'),
          onDelete: () => deleteTerritory(store, territory),
        }
      }
    >
      {territory && <RefusalBanner recordId={territory.id} />}
      <TextField
        control={form.control}
        name="name"
        label={t('territories.name')}
        autoCapitalize="words"
      />
      <TextField
        control={form.control}
        name="code"
        label={t('territories.code')}
        autoCapitalize="characters"
        nullable
      />
      <PickerField
        control={form.control}
        name="parentId"
        label={t('territories.parent')}
        source={TERRITORIES}
        optional={!needsParent}
      />
      <Controller
        control={form.control}
        name="polygon"
        render={({ field }) => (
          <BorderInput value={field.value ?? null} onChange={field.onChange} />
        )}
      />
      {territory && <TerritoryUsers territoryId={territory.id} />}
    </FormScreen>
  );
}
