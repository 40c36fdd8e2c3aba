import { passwordChangeSchema, type UserChange } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { Button } from '../buttons/Button';
import { Sheet } from '../dialogs/Sheet';
import { PasswordField } from '../form/TextField';

const schema = passwordChangeSchema.pick({ password: true });

type Props = { onSave(change: UserChange): Promise<void>; onClose(): void };

export function ResetPasswordSheet({ onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { notify } = useNotices();
  const { control, handleSubmit } = useSchemaForm(schema, { password: '' });
  const save = handleSubmit(async (change) => {
    await onSave(change);
    onClose();
    notify(t('users.resetDone'));
  });
  return (
    <Sheet title={t('users.resetPassword')} onClose={onClose}>
      <PasswordField
        control={control}
        name="password"
        label={t('passwords.new')}
        hint={t('users.resetHint')}
        autoComplete="off"
      />
      <Button label={t('common.save')} onPress={() => save()} />
    </Sheet>
  );
}
