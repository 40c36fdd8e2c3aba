import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useList } from '@/hooks/core/useList';
import { listPossibleStops, type RouteStop } from '@/services/entities/plans';
import { space } from '@/styles/theme';
import { Button } from '../buttons/Button';
import { Item } from '../data/Item';
import { RecordList } from '../data/RecordList';
import { Sheet } from '../dialogs/Sheet';

type Props = {
  userId: string;
  stops: RouteStop[];
  onAdd(stops: RouteStop[]): void;
  onRemove(id: string): void;
  onClose(): void;
};

/** Stays open, so that a day's stops are one tap each. */
export function StopPicker({ userId, stops, onAdd, onRemove, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const ids = new Set(stops.map(({ id }) => id));
  return (
    <Sheet title={t('planner.add')} onClose={onClose} fill>
      <RecordList
        list={useList(listPossibleStops, { userId })}
        searchLabel={t('customers.search')}
        empty={{
          icon: 'storefront',
          title: t('customers.emptyTitle'),
          message: t('customers.emptyMessage'),
        }}
        renderItem={(stop) => (
          <Item
            title={stop.name}
            subtitle={stop.address}
            checked={ids.has(stop.id)}
            onPress={() => (ids.has(stop.id) ? onRemove(stop.id) : onAdd([stop]))}
          />
        )}
      />
      <View style={styles.footer}>
        <Button label={t('common.done')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
