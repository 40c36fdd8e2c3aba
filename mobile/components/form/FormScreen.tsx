import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';
import { useDiscardGuard } from '@/hooks/core/useDiscardGuard';
import { describeError } from '@/services/core/errors';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Screen } from '../layout/Screen';
import { Row } from '../layout/Stack';
import { Banner } from '../ui/Banner';

type Props<Input extends FieldValues, Output, Saved> = {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** `changes` holds only the fields that the user edited. */
  onSave(values: Output, changes: Partial<Output>): Promise<Saved>;
  /** By default the form closes. */
  onSaved?(saved: Saved): void;
  saveLabel?: string;
  canSave?: boolean;
  deletion?: { name: string; message: string; onDelete(): Promise<unknown>; onDeleted?(): void };
  children: ReactNode;
};

/** The form shell. A failed save keeps the form filled, and leaving with unsaved changes asks first. */
export function FormScreen<Input extends FieldValues, Output extends object, Saved>({
  title,
  form,
  onSave,
  onSaved,
  saveLabel,
  canSave = true,
  deletion,
  children,
}: Props<Input, Output, Saved>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useNotices();
  const [failure, setFailure] = useState<unknown>(null);
  const { dirtyFields } = useFormState({ control: form.control });
  const guard = useDiscardGuard(Object.keys(dirtyFields).length > 0);
  const close = (): void => navigation.goBack();

  async function finish<T>(work: () => Promise<T>, leave: (result: T) => void): Promise<void> {
    try {
      const result = await work();
      guard.lift();
      leave(result);
    } catch (error) {
      setFailure(error);
    }
  }

  async function save(values: Output): Promise<void> {
    const changes = Object.fromEntries(
      Object.entries(values).filter(([field]) => field in dirtyFields),
    );
    if (!guard.isLifted())
      await finish(() => onSave(values, changes as Partial<Output>), onSaved ?? close);
  }

  async function remove({
    name,
    message,
    onDelete,
    onDeleted = close,
  }: NonNullable<typeof deletion>): Promise<void> {
    const question = {
      title: t('common.deleteTitle', { name }),
      message,
      action: t('common.delete'),
      destructive: true,
    };
    if (await confirm(question)) await finish(onDelete, onDeleted);
  }

  return (
    <Screen
      title={title}
      actions={
        deletion && (
          <IconButton
            icon="delete-outline"
            label={t('common.delete')}
            onPress={() => remove(deletion)}
          />
        )
      }
      footer={
        <>
          {failure ? <Banner tone="danger" message={describeError(failure)} /> : null}
          <Row gap="md">
            <Button flex={1} kind="neutral" label={t('common.cancel')} onPress={close} />
            <Button
              flex={2}
              label={saveLabel ?? t('common.save')}
              disabled={!canSave}
              onPress={() => form.handleSubmit(save)()}
            />
          </Row>
        </>
      }
    >
      {children}
    </Screen>
  );
}
