import { ageing } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import type { Debts } from '@/services/entities/receivables';
import { Fact } from '../data/Fact';
import { Panel } from '../layout/Panel';

/** The parts of a customer's open balance, by how overdue they are. */
export function Ageing({ debts, today }: { debts: Debts; today: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useProfile();
  const bands = ageing(debts.invoices, today).filter(({ amount }) => amount > 0);
  if (bands.length === 0 && debts.unusedCredit === 0) return null;
  return (
    <Panel>
      {bands.map(({ band, amount }) => (
        <Fact key={band} label={t(`invoices.ages.${band}`)} value={formatMoney(amount)} />
      ))}
      {debts.unusedCredit > 0 && (
        <Fact label={t('invoices.unusedCredit')} value={formatMoney(-debts.unusedCredit)} />
      )}
    </Panel>
  );
}
