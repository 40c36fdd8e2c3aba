import type { StaticScreenProps } from '@react-navigation/native';
import {
  id,
  isTotalKpi,
  money,
  TARGET_METRICS,
  targetSchema,
  type Target,
} from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/data/Fact';
import { SELLING_COLLEAGUES } from '@/components/dialogs/pickerSources';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { ManyPickerField } from '@/components/form/ManyPickerField';
import { NumberField } from '@/components/form/NumberField';
import { WithRecord } from '@/components/form/WithRecord';
import { Panel } from '@/components/layout/Panel';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { MonthSwitcher } from '@/components/targets/MonthSwitcher';
import { Chip } from '@/components/ui/Chips';
import { useSession } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { deleteTarget, findTarget, setTargets } from '@/services/entities/targets';
import { listColleagues } from '@/services/entities/territoryUsers';
import { findUser } from '@/services/entities/users';
import { formatMonth } from '@/utils/format';

const schema = targetSchema
  .pick({ metric: true, period: true })
  .extend({ userIds: id.array().min(1), goal: money.positive() });

type Params = { month: string; id?: string; userId?: string };

export function TargetFormScreen({ route: { params } }: StaticScreenProps<Params>): ReactNode {
  return (
    <WithRecord id={params.id} find={findTarget}>
      {(target) => <TargetForm {...params} target={target} />}
    </WithRecord>
  );
}

function TargetForm({
  target,
  month,
  userId = target?.userId,
}: Params & { target: Target | undefined }): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const form = useSchemaForm(schema, {
    metric: 'sales_value',
    period: month,
    ...target,
    userIds: userId ? [userId] : [],
  });
  const { control } = form;
  const metric = useWatch({ control, name: 'metric' });
  const period = useController({ control, name: 'period' }).field;
  const user = useLocalQuery(findUser, userId ?? '').data;

  async function chooseAllReps(): Promise<void> {
    const reps = await listColleagues(store, { search: '', limit: Infinity, roles: ['rep'] });
    form.setValue(
      'userIds',
      reps.map((rep) => rep.id),
      { shouldDirty: true, shouldValidate: true },
    );
  }

  return (
    <FormScreen
      title={t(target ? 'targets.edit' : 'targets.new')}
      form={form}
      onSave={(values) => setTargets(store, values)}
      deletion={
        target && {
          name: t('targets.one'),
          message: t('targets.deleteMessage'),
          onDelete: () => deleteTarget(store, target),
        }
      }
    >
      {target ? (
        <>
          <RefusalBanner recordId={target.id} />
          <Panel>
            <Fact label={t('reports.person')} value={user?.name ?? ''} />
            <Fact label={t('targets.month')} value={formatMonth(target.period)} />
            <Fact label={t('targets.metric')} value={t(`kpis.names.${metric}`)} />
          </Panel>
        </>
      ) : (
        <>
          <Field label={t('targets.month')}>
            <MonthSwitcher month={period.value} onChange={period.onChange} />
          </Field>
          <ManyPickerField
            control={control}
            name="userIds"
            label={t('targets.people')}
            addLabel={t('targets.addPeople')}
            source={SELLING_COLLEAGUES}
          >
            <Chip icon="groups" label={t('targets.allReps')} onPress={chooseAllReps} />
          </ManyPickerField>
          <ChoiceField
            control={control}
            name="metric"
            label={t('targets.metric')}
            hint={t(`kpis.meanings.${metric}`)}
            choices={TARGET_METRICS.map((value) => ({ value, label: t(`kpis.names.${value}`) }))}
          />
        </>
      )}
      <NumberField
        control={control}
        name="goal"
        label={t(isTotalKpi(metric) ? 'targets.goal' : 'targets.goalPercent')}
        hint={target ? undefined : t('targets.goalHint')}
        keypad={metric === 'visits' ? 'whole' : 'decimal'}
      />
    </FormScreen>
  );
}
