import type { ImportField } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenFile } from '@/hooks/imports/useImport';
import { Card } from '../data/Card';
import { Section } from '../layout/Section';
import { KIND_LOOKS } from './kinds';

/** The file's first rows as cards, where a wrongly matched column is easy to spot. */
export function SampleRows({ job: { kind, outline, options } }: { job: OpenFile }): ReactNode {
  const { t } = useTranslation();
  const samplesOf = (field: ImportField): string[] =>
    outline.columns.find(({ heading }) => heading === options.mapping?.[field])?.samples ?? [];
  const names = samplesOf(KIND_LOOKS[kind].title ?? 'name');
  if (names.length === 0) return null;
  return (
    <Section title={t('imports.firstRows')}>
      {names.map((name, index) => (
        <Card
          key={index}
          title={name}
          lines={KIND_LOOKS[kind].lines.map(({ icon, fields }) => ({
            icon,
            text: fields
              .map((field) => samplesOf(field)[index])
              .filter(Boolean)
              .join(' · '),
          }))}
        />
      ))}
    </Section>
  );
}
