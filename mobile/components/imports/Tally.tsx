import type { ImportResult } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Panel } from '../layout/Panel';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../ui/Text';

export function Tally({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const figures = [
    { label: t('imports.created'), value: result.created, color: 'success' },
    { label: t('imports.updated'), value: result.updated, color: 'accent' },
    { label: t('imports.unchanged'), value: result.unchanged, color: 'text' },
    { label: t('imports.skipped'), value: result.errors.length, color: 'danger' },
  ] as const;
  return (
    <Panel padded>
      <Row style={styles.figures}>
        {figures.map(({ label, value, color }) => (
          <Stack key={label} accessible aria-label={`${label}: ${value}`} gap="xs" align="center">
            <Text variant="title" color={value ? color : 'muted'}>
              {t('imports.figure', { value })}
            </Text>
            <Text variant="small" color="muted">
              {label}
            </Text>
          </Stack>
        ))}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: { flexWrap: 'wrap', justifyContent: 'space-around' },
});
