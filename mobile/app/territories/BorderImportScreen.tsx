import { useNavigation } from '@react-navigation/native';
import { joinPolygons, nameBorders, type NamedBorder, type Polygon } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/data/EmptyState';
import { Fact } from '@/components/data/Fact';
import { TERRITORIES } from '@/components/dialogs/pickerSources';
import { RecordSelect } from '@/components/form/PickerField';
import { Panel } from '@/components/layout/Panel';
import { Screen } from '@/components/layout/Screen';
import { BorderPreview } from '@/components/territories/BorderPreview';
import { Banner } from '@/components/ui/Banner';
import { useDevice } from '@/context/device';
import { useNotices } from '@/context/notices';
import { useProfile, useSession } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { describeError } from '@/services/core/errors';
import { importBorders, matchBorders, readBorderFile } from '@/services/entities/borders';
import { formatNumber } from '@/utils/format';

type Reading = { fileName: string; borders: NamedBorder[]; whole: Polygon; skipped: number };

export function BorderImportScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { pickFile } = useDevice();
  const { notify } = useNotices();
  const { role, territoryIds } = useProfile().user;
  const isAdmin = role === 'admin';
  const [parentId, setParentId] = useState(isAdmin ? null : (territoryIds[0] ?? null));
  const [reading, setReading] = useState<Reading>();
  const [failure, setFailure] = useState<unknown>(null);
  const borders = reading?.borders ?? [];
  const matches = useLocalQuery(
    matchBorders,
    borders.map(({ name }) => name),
    parentId,
  );
  const known = matches.data?.filter(Boolean).length ?? 0;
  const error = failure ?? matches.error;

  async function choose(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    try {
      const { shapes, skipped } = await readBorderFile(file.content);
      const whole = joinPolygons(shapes.map(({ polygon }) => polygon));
      setReading({ fileName: file.name, borders: nameBorders(shapes), whole, skipped });
      setFailure(null);
    } catch (fault) {
      setReading(undefined);
      setFailure(fault);
    }
  }

  async function save(): Promise<void> {
    await importBorders(store, borders, parentId);
    notify(t('borders.imported', { count: borders.length }));
    navigation.goBack();
  }

  return (
    <Screen
      title={t('borders.title')}
      footer={
        <>
          {error ? <Banner tone="danger" message={describeError(error)} /> : null}
          {reading ? (
            <Button
              label={t('borders.import', { count: borders.length })}
              disabled={!matches.data || (!isAdmin && !parentId)}
              onPress={save}
            />
          ) : (
            <Button icon="upload-file" label={t('territories.chooseFile')} onPress={choose} />
          )}
        </>
      }
    >
      {reading ? (
        <>
          <BorderPreview polygon={reading.whole} />
          <Panel>
            <Fact label={t('borders.file')} value={reading.fileName} onPress={choose} />
            <Fact label={t('borders.new')} value={formatNumber(borders.length - known)} />
            <Fact label={t('borders.known')} value={formatNumber(known)} />
            {reading.skipped > 0 && (
              <Fact label={t('borders.skipped')} value={formatNumber(reading.skipped)} />
            )}
          </Panel>
          <RecordSelect
            label={t('territories.parent')}
            source={TERRITORIES}
            optional={isAdmin}
            value={parentId}
            onChange={setParentId}
          />
        </>
      ) : (
        <EmptyState
          icon="public"
          title={t('borders.emptyTitle')}
          message={t('borders.emptyMessage')}
        />
      )}
    </Screen>
  );
}
