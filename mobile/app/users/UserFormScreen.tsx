import type { StaticScreenProps } from '@react-navigation/native';
import { newUserSchema, ROLES, type UserAccount, type UserChange } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { TERRITORIES } from '@/components/dialogs/pickerSources';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { ManyPickerField } from '@/components/form/ManyPickerField';
import { PasswordField, TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useSoleTerritory } from '@/hooks/territories/useSoleTerritory';
import { useSaveUser } from '@/hooks/users/useSaveUser';

const editSchema = newUserSchema.partial({ password: true });

export function UserFormScreen({
  route,
}: StaticScreenProps<{ user: UserAccount } | undefined>): ReactNode {
  const user = route.params?.user;
  const { t } = useTranslation();
  const saveUser = useSaveUser();
  const form = useSchemaForm<z.input<typeof editSchema>, UserChange>(
    user ? editSchema : newUserSchema,
    user ?? { name: '', login: '', password: '', role: 'rep', territoryIds: [] },
  );
  useSoleTerritory((id) => {
    if (!user) form.setValue('territoryIds', [id]);
  });
  const { control } = form;
  const isAdmin = useWatch({ control, name: 'role' }) === 'admin';
  return (
    <FormScreen
      title={t(user ? 'users.edit' : 'users.new')}
      form={form}
      onSave={(values, changes) => saveUser(user?.id, user ? changes : values)}
    >
      <TextField control={control} name="name" label={t('users.name')} autoCapitalize="words" />
      <TextField
        control={control}
        name="login"
        label={t('auth.login')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
      />
      {!user && (
        <PasswordField
          control={control}
          name="password"
          label={t('auth.password')}
          hint={t('users.firstPassword')}
          autoComplete="off"
        />
      )}
      <ChoiceField
        control={control}
        name="role"
        label={t('users.role')}
        choices={ROLES.map((value) => ({ value, label: t(`roles.${value}`) }))}
      />
      {!isAdmin && (
        <ManyPickerField
          control={control}
          name="territoryIds"
          label={t('users.territories')}
          hint={t('users.territoriesHint')}
          addLabel={t('users.addTerritory')}
          source={TERRITORIES}
        />
      )}
    </FormScreen>
  );
}
