import { useNavigation } from '@react-navigation/native';
import { STOCK_KEEPERS, type Product, type StockLocation } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/data/Card';
import { EmptyState } from '@/components/data/EmptyState';
import { Item } from '@/components/data/Item';
import { ListScreen } from '@/components/data/ListScreen';
import { Sheet } from '@/components/dialogs/Sheet';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { ProductScanner, ScanButton } from '@/components/scanning/ProductScanner';
import { LocationChip } from '@/components/stock/LocationChip';
import type { IconName } from '@/components/ui/Icon';
import { useProfile } from '@/context/session';
import { useList } from '@/hooks/core/useList';
import { useSyncOnOpen } from '@/hooks/core/useSyncOnOpen';
import { useProductScanner } from '@/hooks/scanning/useProductScanner';
import { useChosenLocation, type LocationChoice } from '@/hooks/stock/useChosenLocation';
import { listStock } from '@/services/entities/stock';
import { SHEET_KINDS, type SheetKind } from '@/services/entities/stockSheets';
import { formatNumber } from '@/utils/format';

const SHEET_ICONS: Record<SheetKind, IconName> = {
  receipt: 'move-to-inbox',
  count: 'pin',
  transfer: 'swap-horiz',
  writeOff: 'delete-sweep',
};

export function StockScreen(): ReactNode {
  useSyncOnOpen();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useProfile().user;
  const choice = useChosenLocation();
  if (choice.location) return <StockList choice={choice} location={choice.location} />;
  if (!choice.query.data) return <PendingScreen title={t('stock.title')} query={choice.query} />;

  const add = { label: t('locations.add'), onPress: () => navigation.navigate('LocationForm') };
  return (
    <Screen title={t('stock.title')}>
      <EmptyState
        icon="warehouse"
        title={t(STOCK_KEEPERS.includes(role) ? 'locations.emptyTitle' : 'stock.noVan')}
        message={t('locations.emptyMessage')}
        action={role === 'admin' ? add : undefined}
      />
    </Screen>
  );
}

function StockList({
  choice,
  location,
}: {
  choice: LocationChoice;
  location: StockLocation;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useProfile().user;
  const [isChoosing, setIsChoosing] = useState(false);
  const locationId = location.id;
  const list = useList(listStock, { locationId });
  const open = ({ id }: Product): void =>
    navigation.navigate('StockHistory', { locationId, productId: id });
  const scanner = useProductScanner(open);

  function start(kind: SheetKind): void {
    setIsChoosing(false);
    navigation.navigate('StockSheet', { kind, locationId });
  }

  return (
    <ProductScanner scanner={scanner}>
      <ListScreen
        title={choice.choices.length > 1 ? t('stock.title') : location.name}
        actions={<ScanButton scanner={scanner} kind="plain" />}
        list={list}
        searchLabel={t('products.search')}
        filters={<LocationChip choice={choice} />}
        empty={{
          icon: 'inventory-2',
          title: t('stock.emptyTitle'),
          message: t('stock.emptyMessage'),
        }}
        renderItem={(line) => (
          <Card
            title={line.name}
            lines={[
              { icon: 'sell', text: line.sku, end: `${formatNumber(line.qty)} × ${line.unit}` },
            ]}
            onPress={() => open(line)}
          />
        )}
        footer={
          STOCK_KEEPERS.includes(role) && (
            <Button icon="edit" label={t('stock.record')} onPress={() => setIsChoosing(true)} />
          )
        }
      />
      {isChoosing && (
        <Sheet title={location.name} onClose={() => setIsChoosing(false)}>
          <Panel>
            {SHEET_KINDS.map((kind) => (
              <Item
                key={kind}
                icon={SHEET_ICONS[kind]}
                title={t(`stock.sheets.${kind}.name`)}
                subtitle={t(`stock.sheets.${kind}.hint`)}
                onPress={() => start(kind)}
              />
            ))}
          </Panel>
        </Sheet>
      )}
    </ProductScanner>
  );
}
