import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/buttons/IconButton';
import { ListScreen } from '@/components/data/ListScreen';
import { PendingScreen } from '@/components/layout/Screen';
import { DraftActions } from '@/components/orders/DraftActions';
import { QuantityRow } from '@/components/products/QuantityRow';
import { Chips } from '@/components/ui/Chips';
import { useNotices } from '@/context/notices';
import { useProfile } from '@/context/session';
import { useList } from '@/hooks/core/useList';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useOrderDraft } from '@/hooks/orders/useOrderDraft';
import { getDraft } from '@/services/entities/orderDrafts';
import { listProducts } from '@/services/entities/products';
import type { OrderDraft } from '@/services/tables/orders';

export function OrderScreen({ route }: StaticScreenProps<{ customerId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useLocalQuery(getDraft, route.params.customerId);
  return query.data ? (
    <OrderPad saved={query.data} />
  ) : (
    <PendingScreen title={t('orders.new')} query={query} />
  );
}

function OrderPad({ saved }: { saved: OrderDraft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useProfile();
  const { confirm } = useNotices();
  const draft = useOrderDraft(saved);
  const [isReviewing, setIsReviewing] = useState(false);
  const list = useList(listProducts, {
    ids: isReviewing ? draft.lines.map(({ productId }) => productId) : undefined,
  });

  async function submit(): Promise<void> {
    const { id } = await draft.submit();
    navigation.dispatch(StackActions.replace('OrderDetail', { id, isNew: true }));
  }

  async function discard(): Promise<void> {
    const question = {
      title: t('orders.discardDraftTitle'),
      message: t('orders.discardDraftMessage'),
      action: t('common.discard'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    draft.change({ lines: [], note: '' });
    navigation.goBack();
  }

  function review(next: boolean): void {
    setIsReviewing(next);
    list.setSearch('');
  }

  return (
    <ListScreen
      title={draft.customerName}
      actions={
        (draft.lines.length > 0 || draft.note !== '') && (
          <IconButton icon="delete-outline" label={t('orders.discardDraft')} onPress={discard} />
        )
      }
      footer={<DraftActions draft={draft} onSubmit={submit} />}
      list={list}
      searchLabel={t('products.search')}
      filters={
        <Chips
          value={isReviewing}
          onChange={review}
          choices={[
            { value: false, label: t('orders.allProducts') },
            { value: true, label: t('orders.inOrder', { count: draft.lines.length }) },
          ]}
        />
      }
      empty={
        isReviewing
          ? { icon: 'shopping-cart', title: t('orders.emptyDraft') }
          : {
              icon: 'inventory-2',
              title: t('products.emptyTitle'),
              message: t('products.emptyMessage'),
            }
      }
      renderItem={(product) => {
        const line = draft.lines.find(({ productId }) => productId === product.id);
        const price = t('products.pricePerUnit', {
          price: formatMoney(line?.price ?? product.price),
          unit: product.unit,
        });
        return (
          <QuantityRow
            product={product}
            detail={`${price} · ${product.sku}`}
            qty={line?.qty ?? 0}
            onChange={draft.setQuantity}
          />
        );
      }}
    />
  );
}
