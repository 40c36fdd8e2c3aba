import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import type { Action } from '../buttons/Touchable';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../ui/Text';

type Props = { question: string; action: Action; onCancel(): void };

/** Asks inside an open dialog, over which iOS cannot show the app's own question. */
export function InlineConfirm({ question, action, onCancel }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack>
      <Text role="alert" variant="strong">
        {question}
      </Text>
      <Row gap="md">
        <Button flex={1} kind="neutral" label={t('common.cancel')} onPress={onCancel} />
        <Button flex={2} kind="danger" {...action} />
      </Row>
    </Stack>
  );
}
