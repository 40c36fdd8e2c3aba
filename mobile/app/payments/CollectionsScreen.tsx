import { useNavigation } from '@react-navigation/native';
import { PAYMENT_METHODS } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/data/Fact';
import { ListScreen } from '@/components/data/ListScreen';
import { Picker } from '@/components/dialogs/Picker';
import { CUSTOMERS } from '@/components/dialogs/pickerSources';
import { Panel } from '@/components/layout/Panel';
import { CollectionCard } from '@/components/payments/CollectionCard';
import { useProfile } from '@/context/session';
import { useList } from '@/hooks/core/useList';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useToday } from '@/hooks/core/useToday';
import { getTakings, listCollections } from '@/services/entities/collections';

export function CollectionsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useProfile();
  const [isPicking, setIsPicking] = useState(false);
  const list = useList(listCollections);
  const takings = useLocalQuery(getTakings, useToday()).data;
  const taken = PAYMENT_METHODS.filter((method) => takings?.[method]);
  return (
    <>
      <ListScreen
        title={t('payments.title')}
        list={list}
        searchLabel={t('orders.search')}
        header={
          takings && taken.length > 0 && !list.search ? (
            <Panel>
              {taken.map((method) => (
                <Fact
                  key={method}
                  label={t(`payments.takings.${method}`)}
                  value={formatMoney(takings[method])}
                />
              ))}
            </Panel>
          ) : undefined
        }
        empty={{
          icon: 'payments',
          title: t('payments.emptyTitle'),
          message: t('payments.emptyMessage'),
        }}
        add={{ label: t('payments.new'), onPress: () => setIsPicking(true) }}
        renderItem={(collection) => <CollectionCard collection={collection} />}
      />
      {isPicking && (
        <Picker
          title={t('payments.new')}
          source={CUSTOMERS}
          onPick={({ id }) => navigation.navigate('Collection', { customerId: id })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
