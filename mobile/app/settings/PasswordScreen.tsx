import { passwordChangeSchema } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/TextField';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';

export function PasswordScreen(): ReactNode {
  const { t } = useTranslation();
  const { api, signOut } = useSession();
  const { notify } = useNotices();
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', password: '' });

  function leave(): void {
    notify(t('passwords.changed'));
    void signOut();
  }

  return (
    <FormScreen
      title={t('passwords.title')}
      form={form}
      onSave={(values) => api.post('/auth/password', values)}
      onSaved={leave}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('passwords.current')}
        autoComplete="current-password"
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('passwords.new')}
        hint={t('passwords.hint')}
        autoComplete="new-password"
      />
    </FormScreen>
  );
}
