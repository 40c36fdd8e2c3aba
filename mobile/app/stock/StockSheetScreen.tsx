import type { StaticScreenProps } from '@react-navigation/native';
import { MAX_STOCK } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/data/ListScreen';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen } from '@/components/layout/Screen';
import { QuantityRow } from '@/components/products/QuantityRow';
import { ProductScanner } from '@/components/scanning/ProductScanner';
import { CountRow } from '@/components/stock/CountRow';
import { SheetActions } from '@/components/stock/SheetActions';
import { Chips } from '@/components/ui/Chips';
import { useFaults } from '@/hooks/core/useFaults';
import { useList } from '@/hooks/core/useList';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useProductScanner } from '@/hooks/scanning/useProductScanner';
import { usePositionWatch } from '@/hooks/map/usePosition';
import { useStockSheet } from '@/hooks/stock/useStockSheet';
import { findLocation } from '@/services/entities/locations';
import { listStock } from '@/services/entities/stock';
import { getSheet, type SheetKind, type StockSheet } from '@/services/entities/stockSheets';

export function StockSheetScreen({
  route,
}: StaticScreenProps<{ kind: SheetKind; locationId: string }>): ReactNode {
  usePositionWatch();
  const { t } = useTranslation();
  const query = useLocalQuery(getSheet, route.params);
  const location = useLocalQuery(findLocation, route.params.locationId).data;
  const title = [t(`stock.sheets.${route.params.kind}.name`), location?.name]
    .filter(Boolean)
    .join(' · ');
  return query.data ? (
    <SheetForm title={title} saved={query.data} />
  ) : (
    <PendingScreen title={title} query={query} />
  );
}

function SheetForm({ title, saved }: { title: string; saved: StockSheet }): ReactNode {
  const { t } = useTranslation();
  const sheet = useStockSheet(saved);
  const { hasFaults, onFault } = useFaults();
  const { kind, locationId, lines } = sheet;
  // Fixed when chosen, so that a row that is cleared does not vanish under the thumb.
  const [ids, setIds] = useState<string[]>();
  const takesOut = kind === 'transfer' || kind === 'writeOff';
  const list = useList(listStock, { locationId, ids, wholeCatalogue: !takesOut });

  function show(next: string[] | undefined): void {
    setIds(next);
    list.setSearch('');
  }

  const scanner = useProductScanner(async (product) => {
    const qty = await sheet.addOne(product);
    show([product.id]);
    return t('orders.scanned', { qty, name: product.name });
  });

  return (
    <ProductScanner scanner={scanner}>
      <ListScreen
        title={title}
        list={list}
        searchLabel={t('products.search')}
        filters={
          <Chips
            value={Boolean(ids)}
            onChange={(isReview) =>
              show(isReview ? lines.map(({ productId }) => productId) : undefined)
            }
            choices={[
              { value: false, label: t(takesOut ? 'stock.inStock' : 'stock.allProducts') },
              { value: true, label: t('stock.entered', { total: lines.length }) },
            ]}
          />
        }
        empty={{
          icon: 'inventory-2',
          title: t(
            ids ? 'stock.nothingEntered' : takesOut ? 'stock.emptyTitle' : 'products.emptyTitle',
          ),
        }}
        footer={<SheetActions sheet={sheet} scanner={scanner} hasFaults={hasFaults} />}
        renderItem={(product) => {
          const qty = lines.find(({ productId }) => productId === product.id)?.qty ?? null;
          const detail = `${t('stock.onBooks', { qty: product.qty })} · ${product.sku}`;
          return kind === 'count' ? (
            <Panel>
              <CountRow
                name={product.name}
                detail={detail}
                counted={qty}
                onChange={(counted) => sheet.enter(product, counted)}
                onFault={onFault}
              />
            </Panel>
          ) : (
            <QuantityRow
              product={product}
              detail={detail}
              qty={qty ?? 0}
              max={takesOut ? product.qty : MAX_STOCK}
              onChange={(_, next) => sheet.enter(product, next)}
              onFault={onFault}
            />
          );
        }}
      />
    </ProductScanner>
  );
}
