import { lineTotal, type OrderLine, type Product } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import { formatNumber } from '@/utils/format';
import { Item } from '../data/Item';
import { Panel } from '../layout/Panel';
import { Text } from '../ui/Text';

type Line = OrderLine & { product?: Pick<Product, 'name' | 'price'> | null };
type Props = { lines: Line[]; /** Where it differs. */ showsListPrice?: boolean };

export function PricedLines({ lines, showsListPrice }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, company } = useProfile();

  function describe({ qty, price, product }: Line): string {
    const sum = `${formatNumber(qty)} × ${formatMoney(price)}`;
    if (!showsListPrice || !product || product.price === price) return sum;
    return `${sum} · ${t('orders.listPrice', { price: formatMoney(product.price) })}`;
  }

  return (
    <Panel>
      {lines.map((line, index) => (
        <Item
          key={index}
          title={line.product?.name ?? t('products.unknown')}
          subtitle={describe(line)}
          end={<Text variant="strong">{formatMoney(lineTotal(line, company.digits))}</Text>}
        />
      ))}
    </Panel>
  );
}
