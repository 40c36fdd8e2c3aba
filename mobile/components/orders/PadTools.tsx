import type { OrderLine } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderPad } from '@/hooks/orders/useOrderPad';
import type { PadProducts, PadView } from '@/hooks/orders/usePadProducts';
import { Button } from '../buttons/Button';
import { Row } from '../layout/Stack';
import { Banner } from '../ui/Banner';
import { Chips } from '../ui/Chips';

type Props = { products: PadProducts; isAssorted: boolean; lines: OrderLine[] };

export function PadViews({ products: { view, show }, isAssorted, lines }: Props): ReactNode {
  const { t } = useTranslation();
  const views: PadView[] = isAssorted ? ['assortment', 'all', 'order'] : ['all', 'order'];
  const labels = {
    assortment: t('orders.assortment'),
    all: t(isAssorted ? 'common.all' : 'orders.allProducts'),
    order: t('orders.inOrder', { count: lines.length }),
  };
  return (
    <Chips
      value={view}
      onChange={(next) => show(next, lines)}
      choices={views.map((value) => ({ value, label: labels[value] }))}
    />
  );
}

/** Repeat and Suggest, above the products. */
export function PadAids({ pad: { aids, filledBy, fill } }: { pad: OrderPad }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row>
        {aids.lastOrder.length > 0 && (
          <Button
            flex={3}
            kind="secondary"
            icon="replay"
            label={t('orders.repeat')}
            onPress={() => fill('repeat')}
          />
        )}
        {aids.suggestions.length > 0 && (
          <Button
            flex={2}
            kind="secondary"
            icon="lightbulb-outline"
            label={t('orders.suggest')}
            onPress={() => fill('suggest')}
          />
        )}
      </Row>
      {filledBy === 'repeat' && aids.droppedCount > 0 && (
        <Banner tone="info" message={t('orders.dropped', { count: aids.droppedCount })} />
      )}
    </>
  );
}
