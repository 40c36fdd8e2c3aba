import { credentialsSchema } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button } from '@/components/buttons/Button';
import { PasswordField, TextField } from '@/components/form/TextField';
import { Doorway } from '@/components/layout/Doorway';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/context/device';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { i18n } from '@/locales';
import type { SignInValues } from '@/services/core/account';
import { describeError } from '@/services/core/errors';
import { normaliseAddress, readSettingsFile, requireHttps } from '@/services/core/serverAddress';

const schema = credentialsSchema.pick({ login: true, password: true }).extend({
  serverUrl: z
    .string()
    .transform(normaliseAddress)
    .pipe(z.string({ error: () => i18n.t('auth.badAddress') })),
});

type Props = {
  serverUrl: string;
  login: string;
  wasEnded: boolean;
  allowsHttp: boolean;
  onSignIn(values: SignInValues): Promise<void>;
};

export function SignInScreen({
  serverUrl,
  login,
  wasEnded,
  allowsHttp,
  onSignIn,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { pickFile } = useDevice();
  const [failure, setFailure] = useState<unknown>(null);
  const {
    control,
    handleSubmit,
    setValue,
    setFocus,
    formState: { isSubmitting },
  } = useSchemaForm(schema, { serverUrl, login, password: '' });

  async function signIn(values: SignInValues): Promise<void> {
    if (!allowsHttp) requireHttps(values.serverUrl);
    await onSignIn(values);
  }

  async function submit(): Promise<void> {
    setFailure(null);
    if (!isSubmitting) await handleSubmit(signIn)().catch(setFailure);
  }

  async function importSettings(): Promise<void> {
    const file = await pickFile();
    if (file) setValue('serverUrl', await readSettingsFile(file.content), { shouldValidate: true });
  }

  return (
    <Doorway title={t('common.appName')} message={t('auth.tagline')}>
      {wasEnded && <Banner tone="info" message={t('auth.ended')} />}
      <TextField
        control={control}
        name="serverUrl"
        label={t('auth.server')}
        icon="dns"
        placeholder={t('auth.serverExample')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('login')}
      />
      <TextField
        control={control}
        name="login"
        label={t('auth.login')}
        icon="person-outline"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      {failure ? <Banner tone="danger" message={describeError(failure)} /> : null}
      <Button label={t('auth.signIn')} onPress={submit} />
      <Button
        kind="plain"
        icon="upload-file"
        label={t('auth.importSettings')}
        onPress={importSettings}
      />
      <Text variant="small" color="muted" align="center">
        {t('auth.noAccount')}
      </Text>
    </Doorway>
  );
}
