import { IMPORT_FIELDS } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withOptions, type Importer, type OpenFile } from '@/hooks/imports/useImport';
import { TERRITORIES } from '../dialogs/pickerSources';
import { Field } from '../form/Field';
import { Input } from '../form/Input';
import { RecordSelect } from '../form/PickerField';
import { Panel } from '../layout/Panel';
import { Screen } from '../layout/Screen';
import { Section } from '../layout/Section';
import { locationsWhere } from '../stock/LocationChip';
import { Chips } from '../ui/Chips';
import { ColumnMatch } from './ColumnMatch';
import { FileCard } from './FileCard';
import { KIND_LOOKS } from './kinds';
import { StepButtons } from './StepButtons';

const LOCATIONS = locationsWhere({});

export function MatchStep({ importer, job }: { importer: Importer; job: OpenFile }): ReactNode {
  const { t } = useTranslation();
  const { mapping = {}, defaults = {} } = job.options;
  const { sheets = [] } = job.outline;
  const look = KIND_LOOKS[job.kind];
  const change = (changes: OpenFile['options']): void => importer.match(withOptions(job, changes));

  return (
    <Screen
      title={t('imports.matchTitle')}
      footer={
        <StepButtons
          importer={importer}
          onBack={importer.restart}
          next={{ label: t('imports.preview'), onPress: () => importer.preview(job) }}
        />
      }
    >
      <FileCard job={job} />
      {sheets.length > 1 && (
        <Field label={t('imports.sheet')}>
          <Chips
            wrap
            choices={sheets.map((name) => ({ value: name, label: name }))}
            value={job.options.sheet}
            onChange={(sheet) => importer.open(withOptions(job, { sheet }))}
          />
        </Field>
      )}
      {look.defaults.map((field) => {
        const label = t(`imports.defaults.${field}.label`);
        const labelling = {
          label,
          hint: t(`imports.defaults.${field}.hint`),
          optional: Boolean(mapping[field]),
        };
        const value = defaults[field]?.toString() ?? null;
        const set = (chosen: string | null): void =>
          change({ defaults: { ...defaults, [field]: chosen } });
        if (field === 'territoryId')
          return (
            <RecordSelect
              key={field}
              {...labelling}
              source={TERRITORIES}
              value={value}
              onChange={set}
            />
          );
        if (field === 'locationId')
          return (
            <RecordSelect
              key={field}
              {...labelling}
              source={LOCATIONS}
              value={value}
              onChange={set}
            />
          );
        return (
          <Field key={field} {...labelling}>
            <Input
              aria-label={label}
              autoCapitalize={field === 'unit' ? 'none' : 'sentences'}
              value={value ?? ''}
              onChangeText={set}
            />
          </Field>
        );
      })}
      <Section title={t('imports.columns')}>
        <Panel>
          {IMPORT_FIELDS[job.kind].map((field) => (
            <ColumnMatch
              key={field}
              label={t(`imports.fields.${field}`)}
              columns={job.outline.columns}
              heading={mapping[field] ?? null}
              isNeeded={look.needed.includes(field)}
              onChange={(heading) => change({ mapping: { ...mapping, [field]: heading } })}
            />
          ))}
        </Panel>
      </Section>
    </Screen>
  );
}
