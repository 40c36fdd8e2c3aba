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
import { ColumnMatch } from './ColumnMatch';
import { FileCard } from './FileCard';
import { KIND_LOOKS } from './kinds';
import { StepButtons } from './StepButtons';

export function MatchStep({ importer, job }: { importer: Importer; job: OpenFile }): ReactNode {
  const { t } = useTranslation();
  const { mapping = {}, defaults = {} } = job.options;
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
      {look.defaults.includes('territoryId') && (
        <RecordSelect
          label={t('imports.defaultTerritory')}
          hint={t('imports.defaultTerritoryHint')}
          source={TERRITORIES}
          optional={Boolean(mapping.territoryId)}
          value={defaults.territoryId?.toString() ?? null}
          onChange={(territoryId) => change({ defaults: { ...defaults, territoryId } })}
        />
      )}
      {look.defaults.includes('unit') && (
        <Field
          label={t('imports.defaultUnit')}
          hint={t('imports.defaultUnitHint')}
          optional={Boolean(mapping.unit)}
        >
          <Input
            aria-label={t('imports.defaultUnit')}
            autoCapitalize="none"
            value={String(defaults.unit ?? '')}
            onChangeText={(unit) => change({ defaults: { ...defaults, unit } })}
          />
        </Field>
      )}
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
