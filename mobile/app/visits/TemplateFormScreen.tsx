import type { StaticScreenProps } from '@react-navigation/native';
import { visitTemplateSchema, type TemplateStep, type VisitTemplate } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TERRITORIES } from '@/components/dialogs/pickerSources';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { WithRecord } from '@/components/form/WithRecord';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { TemplateSteps } from '@/components/visits/TemplateSteps';
import { useProfile, useSession } from '@/context/session';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import {
  createTemplate,
  deleteTemplate,
  findTemplate,
  updateTemplate,
} from '@/services/entities/visitTemplates';

const schema = visitTemplateSchema.omit({ id: true, updatedAt: true });

export function TemplateFormScreen({
  route,
}: StaticScreenProps<{ id: string } | undefined>): ReactNode {
  return (
    <WithRecord id={route.params?.id} find={findTemplate}>
      {(template) => <TemplateForm template={template} />}
    </WithRecord>
  );
}

function TemplateForm({ template }: { template: VisitTemplate | undefined }): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const [territoryId] = useProfile().user.territoryIds;
  const form = useSchemaForm(schema, template ?? { name: '', territoryId, steps: [] });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'steps' });
  return (
    <FormScreen
      title={t(template ? 'templates.edit' : 'templates.new')}
      form={form}
      onSave={(values, changes) =>
        template ? updateTemplate(store, template.id, changes) : createTemplate(store, values)
      }
      deletion={
        template && {
          name: template.name,
          message: t('templates.deleteMessage'),
          onDelete: () => deleteTemplate(store, template),
        }
      }
    >
      {template && <RefusalBanner recordId={template.id} />}
      <TextField control={control} name="name" label={t('templates.name')} />
      <PickerField
        control={control}
        name="territoryId"
        label={t('customers.territory')}
        hint={t('templates.territoryHint')}
        source={TERRITORIES}
      />
      <Field
        label={t('templates.steps')}
        hint={t('templates.stepsHint')}
        error={fieldState.error?.message}
      >
        <TemplateSteps steps={field.value as TemplateStep[]} onChange={field.onChange} />
      </Field>
    </FormScreen>
  );
}
