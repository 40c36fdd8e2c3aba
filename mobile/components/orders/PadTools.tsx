import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OrderPad, PadView } from '@/hooks/orders/useOrderPad';
import { Button } from '../buttons/Button';
import { Row } from '../layout/Stack';
import { Banner } from '../ui/Banner';
import { Chips } from '../ui/Chips';

type Props = { pad: OrderPad };

export function PadViews({
  pad,
  views,
  count,
}: Props & { views: PadView[]; count: number }): ReactNode {
  const { t } = useTranslation();
  const labels = {
    assortment: t('orders.assortment'),
    all: t(views.includes('assortment') ? 'common.all' : 'orders.allProducts'),
    order: t('orders.inOrder', { count }),
  };
  return (
    <Chips
      value={pad.view}
      onChange={pad.show}
      choices={views.map((value) => ({ value, label: labels[value] }))}
    />
  );
}

/** Repeat and Suggest, above the products. */
export function PadAids({ pad: { aids, filledBy, fill } }: Props): ReactNode {
  const { t } = useTranslation();
  if (!aids) return null;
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
