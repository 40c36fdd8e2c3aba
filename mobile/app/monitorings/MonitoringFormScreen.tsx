import type { StaticScreenProps } from '@react-navigation/native';
import {
  activeQuestions,
  monitoringSchema,
  type Monitoring,
  type Question,
} from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { WithRecord } from '@/components/form/WithRecord';
import { CategoryChoice } from '@/components/monitorings/CategoryChoice';
import { QuestionList } from '@/components/monitorings/QuestionList';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { useSession } from '@/context/session';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { deleteMonitoring, findMonitoring, saveMonitoring } from '@/services/entities/monitorings';

const schema = monitoringSchema
  .pick({ name: true, categories: true })
  .extend({ questions: monitoringSchema.shape.questions.min(1) });

export function MonitoringFormScreen({
  route,
}: StaticScreenProps<{ id: string } | undefined>): ReactNode {
  return (
    <WithRecord id={route.params?.id} find={findMonitoring}>
      {(monitoring) => <MonitoringForm monitoring={monitoring} />}
    </WithRecord>
  );
}

function MonitoringForm({ monitoring }: { monitoring: Monitoring | undefined }): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const form = useSchemaForm(
    schema,
    monitoring
      ? { ...monitoring, questions: activeQuestions(monitoring) }
      : { name: '', categories: [], questions: [] },
  );
  const { control } = form;
  const questions = useController({ control, name: 'questions' });
  const categories = useController({ control, name: 'categories' }).field;
  return (
    <FormScreen
      title={t(monitoring ? 'monitorings.edit' : 'monitorings.new')}
      form={form}
      onSave={(values) => saveMonitoring(store, monitoring?.id, values)}
      deletion={
        monitoring && {
          name: monitoring.name,
          message: t('monitorings.deleteMessage'),
          onDelete: () => deleteMonitoring(store, monitoring),
        }
      }
    >
      {monitoring && <RefusalBanner recordId={monitoring.id} />}
      <TextField control={control} name="name" label={t('monitorings.name')} />
      <QuestionList
        questions={questions.field.value as Question[]}
        hint={monitoring && t('questions.rewording')}
        error={questions.fieldState.error?.message}
        onChange={questions.field.onChange}
      />
      {questions.field.value.some(({ perProduct }) => perProduct) && (
        <CategoryChoice chosen={categories.value ?? []} onChange={categories.onChange} />
      )}
    </FormScreen>
  );
}
