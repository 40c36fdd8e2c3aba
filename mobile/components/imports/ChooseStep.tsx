import { IMPORT_KINDS, IMPORT_LIMITS, Refusal } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '@/hooks/core/useSyncState';
import { withOptions, type Importer } from '@/hooks/imports/useImport';
import { useShareCsv } from '@/hooks/imports/useShareCsv';
import { describeError } from '@/services/core/errors';
import type { ImportJob } from '@/services/entities/imports';
import { space } from '@/styles/theme';
import { Item } from '../data/Item';
import { Panel } from '../layout/Panel';
import { Screen } from '../layout/Screen';
import { Section } from '../layout/Section';
import { Banner } from '../ui/Banner';
import { Chip, Chips } from '../ui/Chips';
import { Text } from '../ui/Text';
import { KIND_LOOKS } from './kinds';

const ENCODINGS = [
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1256',
  'shift_jis',
  'gb18030',
  'euc-kr',
  'utf-16le',
] as const;

type Props = { importer: Importer; unread: ImportJob | undefined };

export function ChooseStep({ importer, unread }: Props): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const shareCsv = useShareCsv();
  const { error, isBusy } = importer;
  return (
    <Screen
      title={t('imports.title')}
      footer={
        unread && (
          <Section title={unread.file.name}>
            {isBusy && <Banner tone="info" icon="hourglass-top" message={t('imports.reading')} />}
            {error ? <Banner tone="danger" message={describeError(error)} /> : null}
            {error instanceof Refusal && error.code === 'wrong_encoding' && (
              <Chips
                wrap
                choices={ENCODINGS.map((value) => ({
                  value,
                  label: t(`imports.encodings.${value}`),
                }))}
                value={unread.options.encoding}
                onChange={(encoding) => importer.open(withOptions(unread, { encoding }))}
              />
            )}
          </Section>
        )
      }
    >
      {isOffline && <Banner tone="warning" icon="cloud-off" message={t('imports.offline')} />}
      <Section title={t('imports.choose')}>
        <Panel>
          {IMPORT_KINDS.map((kind) => (
            <Item
              key={kind}
              icon={KIND_LOOKS[kind].icon}
              title={t(`imports.kinds.${kind}.name`)}
              subtitle={t(`imports.kinds.${kind}.hint`)}
              onPress={() => importer.pick(kind)}
            />
          ))}
        </Panel>
        <Text variant="small" color="muted">
          {t('imports.fileHint', IMPORT_LIMITS)}
        </Text>
      </Section>
      <Section title={t('imports.templates')}>
        <Text variant="small" color="muted">
          {t('imports.templatesHint')}
        </Text>
        <View style={styles.templates}>
          {IMPORT_KINDS.map((kind) => (
            <Chip
              key={kind}
              icon="download"
              label={t(`imports.kinds.${kind}.name`)}
              onPress={() => shareCsv(`${kind}-template`, `/imports/${kind}/template`)}
            />
          ))}
        </View>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  templates: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
