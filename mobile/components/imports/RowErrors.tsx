import { IMPORT_FIELDS, type ImportError } from '@shelfround/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenFile } from '@/hooks/imports/useImport';
import { Button } from '../buttons/Button';
import { Item } from '../data/Item';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';
import { Text } from '../ui/Text';

const PAGE = 30;

type Run = ImportError & { lastRow: number };

/** Neighbouring rows with the same fault become one line. */
function toRuns(errors: ImportError[]): Run[] {
  const runs: Run[] = [];
  for (const error of errors) {
    const run = runs[runs.length - 1];
    const isAlike = run?.message === error.message && run.column === error.column;
    if (isAlike && run.lastRow === error.row - 1) run.lastRow = error.row;
    else runs.push({ ...error, lastRow: error.row });
  }
  return runs;
}

export function RowErrors({ job, errors }: { job: OpenFile; errors: ImportError[] }): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE);
  const runs = useMemo(() => toRuns(errors), [errors]);
  if (runs.length === 0) return null;

  function placeOf({ row, lastRow, column }: Run): string {
    // The server names a field that has no column by its name in the API.
    const unmatched = IMPORT_FIELDS[job.kind].find(
      (field) => field === column && !job.options.mapping?.[field],
    );
    return [
      t(row === lastRow ? 'imports.row' : 'imports.rowRange', { row, lastRow }),
      unmatched ? t(`imports.fields.${unmatched}`) : column,
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Section title={t('imports.errorsTitle')}>
      <Text variant="small" color="muted">
        {t('imports.errorsHint')}
      </Text>
      <Panel>
        {runs.slice(0, limit).map((run) => (
          <Item
            key={run.row}
            icon="error-outline"
            iconColor="danger"
            title={placeOf(run)}
            subtitle={run.message}
          />
        ))}
      </Panel>
      {runs.length > limit && (
        <Button kind="plain" label={t('imports.showMore')} onPress={() => setLimit(limit + PAGE)} />
      )}
    </Section>
  );
}
