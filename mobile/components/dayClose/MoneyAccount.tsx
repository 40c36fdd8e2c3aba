import { differencesOf, type DayClose, type DayReview } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import { Fact } from '../data/Fact';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';

export function MoneyAccount({
  close,
  review,
}: {
  close: DayClose;
  review: DayReview | null;
}): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useProfile();
  const received = { cash: close.cashReceived, cheques: close.chequesReceived };
  return (['cash', 'cheques'] as const)
    .filter((kind) => kind === 'cash' || close[kind] || review?.[kind] || received[kind])
    .map((kind) => {
      const difference = review && received[kind] !== null ? differencesOf(close, review)[kind] : 0;
      return (
        <Section key={kind} title={t(`dayClose.${kind}`)}>
          <Panel>
            {review && <Fact label={t('dayClose.collected')} value={formatMoney(review[kind])} />}
            <Fact label={t('dayClose.declared')} value={formatMoney(close[kind])} />
            {received[kind] !== null && (
              <Fact label={t('dayClose.handedIn')} value={formatMoney(received[kind])} />
            )}
            {difference !== 0 && (
              <Fact
                label={t(difference < 0 ? 'dayClose.shortage' : 'dayClose.surplus')}
                value={formatMoney(Math.abs(difference))}
              />
            )}
          </Panel>
        </Section>
      );
    });
}
