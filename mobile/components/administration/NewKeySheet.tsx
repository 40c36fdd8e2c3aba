import { newKeySchema } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { Button } from '../buttons/Button';
import { Sheet } from '../dialogs/Sheet';
import { ChoiceField } from '../form/ChoiceField';
import { TextField } from '../form/TextField';
import { Panel } from '../layout/Panel';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

export function NewKeySheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const [key, setKey] = useState<string>();
  const { control, handleSubmit } = useSchemaForm(newKeySchema, { name: '', access: 'read' });
  const create = handleSubmit(async (values) =>
    setKey((await api.post<{ key: string }>('/integration-keys', values)).key),
  );
  const levels = newKeySchema.shape.access.options.map((value) => ({
    value,
    label: t(`keys.levels.${value}`),
  }));

  return (
    <Sheet title={t('keys.add')} onClose={onClose}>
      {key ? (
        <>
          <Banner tone="warning" message={t('keys.shownOnce')} />
          <Panel padded>
            <Text selectable variant="strong">
              {key}
            </Text>
          </Panel>
          <Button label={t('common.done')} onPress={onClose} />
        </>
      ) : (
        <>
          <TextField
            control={control}
            name="name"
            label={t('keys.name')}
            hint={t('keys.nameHint')}
          />
          <ChoiceField control={control} name="access" label={t('keys.access')} choices={levels} />
          <Button label={t('keys.create')} onPress={() => create()} />
        </>
      )}
    </Sheet>
  );
}
