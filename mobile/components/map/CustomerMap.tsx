import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import type { MapComponent } from '@/services/device/MapView';
import { listPins } from '@/services/entities/pins';
import { space } from '@/styles/theme';
import { QueryState } from '../data/QueryState';
import { Banner } from '../ui/Banner';
import { PinCard } from './PinCard';
import { PinMap } from './PinMap';

/** Every customer's pin. Tapping one shows its card. */
export function CustomerMap({ MapView }: { MapView: MapComponent }): ReactNode {
  const { t } = useTranslation();
  const query = useLocalQuery(listPins);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const pins = query.data;
  if (!pins) return <QueryState query={query} />;

  const ids = new Set(selectedIds);
  const selected = pins.filter(({ id }) => ids.has(id));
  const cards = selected.length > 0 && (
    <FlatList
      data={selected}
      renderItem={({ item }) => <PinCard pin={item} />}
      style={styles.cards}
      contentContainerStyle={styles.spaced}
    />
  );
  return (
    <PinMap
      MapView={MapView}
      pins={pins}
      selectedIds={selectedIds}
      onSelect={setSelectedIds}
      footer={pins.length > 0 ? cards : <Banner tone="info" message={t('map.emptyMessage')} />}
    />
  );
}

const styles = StyleSheet.create({
  // Cuts a third card in half, which shows that the list scrolls.
  cards: { maxHeight: 190 },
  spaced: { gap: space.sm },
});
