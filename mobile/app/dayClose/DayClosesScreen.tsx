import { useNavigation } from '@react-navigation/native';
import { DAY_CHECKERS, SELLERS, sumMoney } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { ClosePill } from '@/components/dayClose/ClosePill';
import { useProfile } from '@/context/session';
import { useList } from '@/hooks/core/useList';
import { useSyncOnOpen } from '@/hooks/core/useSyncOnOpen';
import { listDayCloses } from '@/services/entities/dayCloses';
import { formatWeekday } from '@/utils/format';

export function DayClosesScreen(): ReactNode {
  useSyncOnOpen();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user, formatMoney } = useProfile();
  const isChecker = DAY_CHECKERS.includes(user.role);
  return (
    <ListScreen
      title={t('dayClose.title')}
      list={useList(listDayCloses)}
      searchLabel={isChecker ? t('dayClose.search') : undefined}
      empty={{
        icon: 'task-alt',
        title: t('dayClose.emptyTitle'),
        message: t('dayClose.emptyMessage'),
      }}
      footer={
        SELLERS.includes(user.role) && (
          <Button
            kind={isChecker ? 'secondary' : 'primary'}
            label={t('dayClose.closeMine')}
            onPress={() => navigation.navigate('CloseDay')}
          />
        )
      }
      renderItem={(close) => (
        <Card
          title={[formatWeekday(close.date), isChecker && close.userName]
            .filter(Boolean)
            .join(' · ')}
          pill={<ClosePill close={close} />}
          lines={[
            {
              icon: 'description',
              text: t('dayClose.documentCount', { count: close.documents.length }),
              end: formatMoney(sumMoney([close.cash, close.cheques])),
            },
          ]}
          onPress={() => navigation.navigate('DayClose', { id: close.id })}
        />
      )}
    />
  );
}
