import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenFile } from '@/hooks/imports/useImport';
import { Card } from '../data/Card';
import { KIND_LOOKS } from './kinds';

export function FileCard({ job: { kind, file, outline } }: { job: OpenFile }): ReactNode {
  const { t } = useTranslation();
  const text = t('imports.rows', {
    kind: t(`imports.kinds.${kind}.name`),
    count: outline.rowCount,
  });
  return <Card title={file.name} lines={[{ icon: KIND_LOOKS[kind].icon, text }]} />;
}
