import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { MAX_QUANTITY } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/buttons/IconButton';
import { ListScreen } from '@/components/data/ListScreen';
import { PendingScreen } from '@/components/layout/Screen';
import { DraftActions } from '@/components/orders/DraftActions';
import { NoteSheet } from '@/components/orders/NoteSheet';
import { PadAids, PadViews } from '@/components/orders/PadTools';
import { QuantityRow } from '@/components/products/QuantityRow';
import { ProductScanner } from '@/components/scanning/ProductScanner';
import { useNotices } from '@/context/notices';
import { useProfile } from '@/context/session';
import { useFaults } from '@/hooks/core/useFaults';
import { useLocalQuery, useOpeningQuery } from '@/hooks/core/useLocalQuery';
import { useDocumentFix } from '@/hooks/map/usePosition';
import { useOrderDraft } from '@/hooks/orders/useOrderDraft';
import { useOrderPad } from '@/hooks/orders/useOrderPad';
import { usePadProducts, type PadProducts } from '@/hooks/orders/usePadProducts';
import { useVanSale, type VanSale } from '@/hooks/orders/useVanSale';
import { getDraft } from '@/services/entities/orderDrafts';
import { getOrderTerms, type OrderTerms } from '@/services/entities/orderTerms';
import type { OrderDraft } from '@/services/tables/orders';

export function OrderScreen({ route }: StaticScreenProps<{ customerId: string }>): ReactNode {
  useDocumentFix();
  const { t } = useTranslation();
  const { customerId } = route.params;
  const draft = useOpeningQuery(getDraft, customerId);
  const terms = useLocalQuery(getOrderTerms, customerId);
  const vanSale = useVanSale(terms.data?.spare);
  const products = usePadProducts(customerId, terms.data?.isAssorted, vanSale.productIds);
  // Drawn all at once, so that no late button moves the rows under the thumb.
  if (!draft.data || !terms.data)
    return <PendingScreen title={t('orders.new')} query={draft.data ? terms : draft} />;
  return <OrderForm saved={draft.data} terms={terms.data} vanSale={vanSale} products={products} />;
}

type Props = { saved: OrderDraft; terms: OrderTerms; vanSale: VanSale; products: PadProducts };

function OrderForm({ saved, terms: { isAssorted, aids }, vanSale, products }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useProfile();
  const { confirm } = useNotices();
  const draft = useOrderDraft(saved);
  const pad = useOrderPad(draft, aids, products);
  const { hasFaults, onFault } = useFaults();
  const [isNoting, setIsNoting] = useState(false);
  const hasAids = aids.lastOrder.length > 0 || aids.suggestions.length > 0;

  async function submit(): Promise<void> {
    const { id } = await draft.submit(vanSale.isOn);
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

  return (
    <ProductScanner scanner={pad.scanner}>
      <ListScreen
        title={draft.customerName}
        actions={
          <>
            {(draft.lines.length > 0 || draft.note !== '') && (
              <IconButton
                icon="delete-outline"
                label={t('orders.discardDraft')}
                onPress={discard}
              />
            )}
            <IconButton
              icon="edit-note"
              kind={draft.note ? 'secondary' : 'plain'}
              label={t('orders.note')}
              onPress={() => setIsNoting(true)}
            />
          </>
        }
        footer={
          <DraftActions
            vanSale={vanSale}
            draft={draft}
            scanner={pad.scanner}
            hasFaults={hasFaults}
            onSubmit={submit}
          />
        }
        list={products.list}
        topKey={products.topKey}
        searchLabel={t('products.search')}
        filters={<PadViews products={products} isAssorted={isAssorted} lines={draft.lines} />}
        header={hasAids && !products.list.search ? <PadAids pad={pad} /> : undefined}
        empty={
          products.view === 'order'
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
          const free = vanSale.freeOf(product.id);
          return (
            <QuantityRow
              max={free === undefined ? undefined : Math.min(free, MAX_QUANTITY)}
              product={product}
              detail={`${price} · ${product.sku}`}
              remark={
                free === undefined ? pad.reasonFor(product.id) : t('vanSales.free', { qty: free })
              }
              qty={line?.qty ?? 0}
              onChange={draft.setQuantity}
              onFault={onFault}
            />
          );
        }}
      />
      {isNoting && <NoteSheet draft={draft} onClose={() => setIsNoting(false)} />}
    </ProductScanner>
  );
}
