import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { DAY_CHECKERS, sumMoney } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { Fact } from '@/components/data/Fact';
import { Headline } from '@/components/data/Headline';
import { ClosePill } from '@/components/dayClose/ClosePill';
import { DocumentTally, unsentProblems } from '@/components/dayClose/DocumentTally';
import { MoneyAccount } from '@/components/dayClose/MoneyAccount';
import { VanAccount } from '@/components/dayClose/VanAccount';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { ReceiptActions } from '@/components/receipts/ReceiptActions';
import { RefusalBanner } from '@/components/sync/RefusalBanner';
import { useProfile } from '@/context/session';
import { useSteadyQuery } from '@/hooks/core/useLocalQuery';
import { useDayClose } from '@/hooks/dayClose/useDayClose';
import { listDeclared } from '@/services/entities/dayCloses';
import { dayCloseSummary } from '@/services/receipts/logistics';
import { formatMoment } from '@/utils/format';

export function DayCloseScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, formatMoney } = useProfile();
  const { query, review, nameOf } = useDayClose(id);
  const close = query.data;
  const own =
    useSteadyQuery(listDeclared, close?.documents.map(({ opId }) => opId) ?? []).data ?? [];
  if (!close) return <PendingScreen title={t('dayClose.one')} query={query} />;

  const mayCheck =
    close.status === 'declared' && close.userId !== user.id && DAY_CHECKERS.includes(user.role);
  const footer = mayCheck ? (
    <Button label={t('dayClose.check')} onPress={() => navigation.navigate('HandIn', { id })} />
  ) : (
    review && (
      <ReceiptActions describe={(company) => dayCloseSummary(company, close, review, nameOf)} />
    )
  );
  return (
    <Screen title={t('dayClose.one')} footer={footer}>
      <RefusalBanner recordId={id} />
      <Headline
        label={`${close.userName} · ${formatMoment(close.closedAt)}`}
        value={formatMoney(sumMoney([close.cash, close.cheques]))}
      >
        <ClosePill close={close} />
      </Headline>
      <DocumentTally
        total={close.documents.length}
        problems={review?.problems ?? unsentProblems(own)}
      />
      <MoneyAccount close={close} review={review} />
      {review && <VanAccount review={review} vanCount={close.vanCount} nameOf={nameOf} />}
      {close.checkerName ? (
        <Panel>
          <Fact label={t('dayClose.checkedBy')} value={close.checkerName} />
          {close.reason && <Fact label={t('deliveries.reason')} value={close.reason} />}
        </Panel>
      ) : null}
    </Screen>
  );
}
