import { lineTotal, type OrderLine } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import type { WithProduct } from '@/services/entities/products';
import { formatNumber } from '@/utils/format';
import { Item } from '../data/Item';
import { Panel } from '../layout/Panel';
import { Text } from '../ui/Text';

export function PricedLines({ lines }: { lines: WithProduct<OrderLine>[] }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, company } = useProfile();
  return (
    <Panel>
      {lines.map((line, index) => (
        <Item
          key={index}
          title={line.product?.name ?? t('products.unknown')}
          subtitle={`${formatNumber(line.qty)} × ${formatMoney(line.price)}`}
          end={<Text variant="strong">{formatMoney(lineTotal(line, company.digits))}</Text>}
        />
      ))}
    </Panel>
  );
}
