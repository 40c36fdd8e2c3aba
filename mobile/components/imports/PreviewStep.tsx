import { DATE_ORDERS, DECIMAL_MARKS, type ImportResult } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withOptions, type Importer, type OpenFile } from '@/hooks/imports/useImport';
import { Field } from '../form/Field';
import { Screen } from '../layout/Screen';
import { Banner } from '../ui/Banner';
import { Chips } from '../ui/Chips';
import { FileCard } from './FileCard';
import { RowErrors } from './RowErrors';
import { SampleRows } from './SampleRows';
import { StepButtons } from './StepButtons';
import { Tally } from './Tally';

type Props = { importer: Importer; job: OpenFile; result: ImportResult };

export function PreviewStep({ importer, job, result }: Props): ReactNode {
  const { t } = useTranslation();
  const count = result.created + result.updated;
  const asks = (name: 'decimalMark' | 'dateOrder'): boolean =>
    job.options[name] !== undefined || result.errors.some(({ option }) => option === name);
  return (
    <Screen
      title={t('imports.preview')}
      footer={
        <StepButtons
          importer={importer}
          onBack={() => importer.match(job)}
          next={{
            label: t('imports.apply', { count }),
            disabled: count === 0,
            onPress: () => importer.apply(job),
          }}
        />
      }
    >
      <FileCard job={job} />
      <Tally result={result} />
      {result.errors.some(({ option }) => option) ? (
        <Banner tone="warning" message={t('imports.needsChoice')} />
      ) : (
        <Banner tone="info" message={t(count ? 'imports.notSavedYet' : 'imports.changesNothing')} />
      )}
      {asks('decimalMark') && (
        <Field label={t('imports.decimalMark')}>
          <Chips
            wrap
            choices={DECIMAL_MARKS.map((value) => ({
              value,
              label: t(value === '.' ? 'imports.decimalPoint' : 'imports.decimalComma'),
            }))}
            value={job.options.decimalMark}
            onChange={(decimalMark) => importer.preview(withOptions(job, { decimalMark }))}
          />
        </Field>
      )}
      {asks('dateOrder') && (
        <Field label={t('imports.dateOrder')}>
          <Chips
            wrap
            choices={DATE_ORDERS.map((value) => ({ value, label: t(`imports.${value}`) }))}
            value={job.options.dateOrder}
            onChange={(dateOrder) => importer.preview(withOptions(job, { dateOrder }))}
          />
        </Field>
      )}
      <RowErrors job={job} errors={result.errors} />
      <SampleRows job={job} />
    </Screen>
  );
}
