import { hasPin, hasSchedule } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import type { CustomerProfile } from '@/services/entities/customers';
import { formatNumber, formatPoint } from '@/utils/format';
import { formatSchedule } from '@/utils/schedule';
import { Fact } from '../data/Fact';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';

export function CustomerFacts({ customer }: { customer: CustomerProfile }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useProfile();
  const { code, address, territoryName, creditLimit, paymentTermsDays } = customer;
  return (
    <Section title={t('customers.details')}>
      <Panel>
        {address ? <Fact label={t('customers.address')} value={address} /> : null}
        {territoryName ? <Fact label={t('customers.territory')} value={territoryName} /> : null}
        <Fact
          label={t('customers.creditLimit')}
          value={creditLimit === null ? t('customers.noLimit') : formatMoney(creditLimit)}
        />
        {paymentTermsDays > 0 && (
          <Fact label={t('customers.terms')} value={formatNumber(paymentTermsDays)} />
        )}
        {hasSchedule(customer) && (
          <Fact label={t('schedule.title')} value={formatSchedule(customer)} />
        )}
        <Fact label={t('customers.code')} value={code} />
        <Fact
          label={t('customers.coordinates')}
          value={hasPin(customer) ? formatPoint(customer) : t('customers.noPin')}
        />
      </Panel>
    </Section>
  );
}
