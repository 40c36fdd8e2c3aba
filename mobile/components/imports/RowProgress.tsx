import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRowsDone } from '@/hooks/imports/useRowsDone';
import { Stack } from '../layout/Stack';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function RowProgress({ total }: { total: number }): ReactNode {
  const { t } = useTranslation();
  const done = useRowsDone();
  const label = done ? t('imports.progress', { done, total }) : t('imports.sending');
  return (
    <Stack gap="xs">
      <Text variant="small" color="muted">
        {label}
      </Text>
      <ProgressBar label={label} share={done / total} />
    </Stack>
  );
}
