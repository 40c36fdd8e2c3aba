import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { id, maybe, taskSchema, type Task } from '@shelfround/domain';
import { t as translate } from '@/locales';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { COLLEAGUES, CUSTOMERS } from '@/components/dialogs/pickerSources';
import { DayField } from '@/components/form/DayField';
import { FormScreen } from '@/components/form/FormScreen';
import { ManyPickerField } from '@/components/form/ManyPickerField';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { WithRecord } from '@/components/form/WithRecord';
import { useSession } from '@/context/session';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useToday } from '@/hooks/core/useToday';
import { deleteTask, findTeamTask, handOutTask, updateTask } from '@/services/entities/teamTasks';
import { addDays } from '@/utils/days';

const MAX_STORES = 2000;

const schema = taskSchema
  .pick({ title: true, dueDate: true, customerId: true })
  .extend({ assigneeId: maybe(id), customerIds: id.array().max(MAX_STORES) })
  .refine(({ assigneeId, customerIds }) => assigneeId || customerIds.length > 0, {
    path: ['assigneeId'],
    error: () => translate('tasks.needsAssignee'),
  });

export function TaskFormScreen({
  route,
}: StaticScreenProps<{ id: string } | undefined>): ReactNode {
  return (
    <WithRecord id={route.params?.id} find={findTeamTask}>
      {(task) => <TaskForm task={task} />}
    </WithRecord>
  );
}

function TaskForm({ task }: { task: Task | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const blank = { title: '', dueDate: addDays(useToday(), 7), assigneeId: null, customerIds: [] };
  const form = useSchemaForm(schema, { ...blank, ...task });
  const { control } = form;
  const hasStores = useWatch({ control, name: 'customerIds' }).length > 0;
  return (
    <FormScreen
      title={t(task ? 'tasks.edit' : 'tasks.new')}
      form={form}
      onSave={(values, changes) =>
        task
          ? updateTask(store, task, {
              ...changes,
              assigneeId: changes.assigneeId ?? task.assigneeId,
            })
          : handOutTask(store, values)
      }
      deletion={
        task && {
          name: task.title,
          message: t('tasks.deleteMessage'),
          onDelete: () => deleteTask(store, task),
          onDeleted: () => navigation.dispatch(StackActions.pop(2)),
        }
      }
    >
      <TextField control={control} name="title" label={t('tasks.what')} />
      <DayField control={control} name="dueDate" label={t('tasks.due')} />
      {task ? (
        <PickerField
          control={control}
          name="customerId"
          label={t('tasks.store')}
          source={CUSTOMERS}
          optional
        />
      ) : (
        <ManyPickerField
          control={control}
          name="customerIds"
          affects="assigneeId"
          label={t('tasks.stores')}
          addLabel={t('tasks.addStores')}
          hint={t('tasks.storesHint')}
          source={CUSTOMERS}
          byTerritory
          optional
        />
      )}
      <PickerField
        control={control}
        name="assigneeId"
        label={t('tasks.assignee')}
        hint={hasStores ? t('tasks.assigneeHint') : undefined}
        source={COLLEAGUES}
        optional={hasStores}
      />
    </FormScreen>
  );
}
