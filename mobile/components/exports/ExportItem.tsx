import type { ExportFilters, ExportKind } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useShareCsv } from '@/hooks/imports/useShareCsv';
import { useCompanyToday } from '@/hooks/reports/useCompanyToday';
import { usePalette } from '@/styles/theme';
import { Item } from '../data/Item';
import { Icon, type IconName } from '../ui/Icon';

const ICONS: Record<ExportKind, IconName> = {
  customers: 'storefront',
  products: 'inventory-2',
  stock: 'warehouse',
  orders: 'receipt-long',
  invoices: 'request-quote',
  payments: 'payments',
  returns: 'assignment-return',
  visits: 'place',
  answers: 'fact-check',
};

type Props = { kind: ExportKind; days?: ExportFilters };

export function ExportItem({ kind, days = {} }: Props): ReactNode {
  const { t } = useTranslation();
  const colors = usePalette();
  const today = useCompanyToday();
  const shareCsv = useShareCsv();
  const [isFetching, setIsFetching] = useState(false);

  function share(): Promise<void> {
    const { from = today, to = today } = days;
    const name = from === to ? `${kind}-${to}` : `${kind}-${from}-to-${to}`;
    setIsFetching(true);
    return shareCsv(name, `/exports/${kind}`, days).finally(() => setIsFetching(false));
  }

  return (
    <Item
      icon={ICONS[kind]}
      title={t(`exporting.kinds.${kind}`)}
      end={
        isFetching ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          <Icon name="share" color="muted" />
        )
      }
      onPress={share}
    />
  );
}
