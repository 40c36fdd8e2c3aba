import { borderOf, type Polygon } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/context/device';
import { readBorderFile } from '@/services/entities/borders';
import { Button } from '../buttons/Button';
import { Field } from '../form/Field';
import { Row, Stack } from '../layout/Stack';
import { BorderPreview } from './BorderPreview';

type Props = { value: Polygon | null; onChange(polygon: Polygon | null): void };

export function BorderInput({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { pickFile } = useDevice();

  async function choose(): Promise<void> {
    const file = await pickFile();
    if (file) onChange(borderOf((await readBorderFile(file.content)).shapes));
  }

  return (
    <Field label={t('territories.border')} hint={t('territories.borderHint')} optional>
      <Stack>
        {value && <BorderPreview polygon={value} />}
        <Row>
          {value && (
            <Button kind="neutral" label={t('common.remove')} onPress={() => void onChange(null)} />
          )}
          <Button flex={1} kind="secondary" label={t('territories.chooseFile')} onPress={choose} />
        </Row>
      </Stack>
    </Field>
  );
}
