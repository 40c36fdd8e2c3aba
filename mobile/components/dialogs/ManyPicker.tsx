import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSession } from '@/context/session';
import { useList } from '@/hooks/core/useList';
import { space } from '@/styles/theme';
import { Button } from '../buttons/Button';
import { Item } from '../data/Item';
import { RecordList } from '../data/RecordList';
import { Row } from '../layout/Stack';
import { TerritoryFilter } from '../territories/TerritoryFilter';
import { Chip } from '../ui/Chips';
import { emptyStateOf, type Named, type PickerSource } from './pickerSources';
import { Sheet } from './Sheet';

type Props<T extends Named> = {
  title: string;
  source: PickerSource<T>;
  /** The source's list takes a `territoryId`. */
  byTerritory?: boolean;
  ids: string[];
  onChange(ids: string[]): void;
  onClose(): void;
};

/** Chooses several records. "Select all" takes all that match, also those not yet scrolled to. */
export function ManyPicker<T extends Named>({
  title,
  source,
  byTerritory,
  ids,
  onChange,
  onClose,
}: Props<T>): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const [territory, setTerritory] = useState<Named | null>(null);
  const filter = { ...source.filter, territoryId: territory?.id };
  const list = useList(source.list, filter);
  const chosen = new Set(ids);

  async function addAll(): Promise<void> {
    const all = await source.list(store, { ...filter, search: list.search, limit: 1_000_000 });
    onChange([...new Set([...ids, ...all.map(({ id }) => id)])]);
  }

  return (
    <Sheet title={title} onClose={onClose} fill>
      <RecordList
        list={list}
        searchLabel={t('common.search')}
        filters={
          <Row style={styles.tools}>
            {byTerritory && <TerritoryFilter value={territory} onChange={setTerritory} />}
            <Chip icon="done-all" label={t('choosing.all')} onPress={addAll} />
            {ids.length > 0 && <Chip label={t('choosing.none')} onPress={() => onChange([])} />}
          </Row>
        }
        empty={emptyStateOf(source)}
        renderItem={(item) => (
          <Item
            title={item.name}
            subtitle={source.subtitle?.(item)}
            checked={chosen.has(item.id)}
            onPress={() =>
              onChange(chosen.has(item.id) ? ids.filter((id) => id !== item.id) : [...ids, item.id])
            }
          />
        )}
      />
      <View style={styles.footer}>
        <Button label={t('choosing.done', { count: ids.length })} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tools: { flexWrap: 'wrap', rowGap: 0 },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
