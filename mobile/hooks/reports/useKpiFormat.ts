import type { Kpi } from '@shelfround/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import { formatNumber, moneyFormatter } from '@/utils/format';

/** Figures are for a glance, so sales are in whole units of the currency. */
export function useKpiFormat(): (kpi: Kpi, value: number | null | undefined) => string {
  const { t } = useTranslation();
  const { currency } = useProfile().company;
  const formatMoney = useMemo(() => moneyFormatter({ currency, digits: 0 }), [currency]);
  return (kpi, value) => {
    if (value === null || value === undefined) return t('kpis.noData');
    if (kpi === 'sales_value') return formatMoney(Math.round(value));
    if (kpi === 'visits' || kpi === 'perfect_store') return formatNumber(value);
    return t('kpis.percent', { value: formatNumber(value) });
  };
}
