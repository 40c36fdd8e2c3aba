import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '@/components/data/ListScreen';
import { Picker } from '@/components/dialogs/Picker';
import { CUSTOMERS } from '@/components/dialogs/pickerSources';
import { ReturnCard } from '@/components/returns/ReturnCard';
import { useList } from '@/hooks/core/useList';
import { listReturns } from '@/services/entities/returns';

export function ReturnsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListScreen
        title={t('returns.title')}
        list={useList(listReturns)}
        searchLabel={t('returns.search')}
        empty={{
          icon: 'assignment-return',
          title: t('returns.emptyTitle'),
          message: t('returns.emptyMessage'),
        }}
        add={{ label: t('returns.take'), onPress: () => setIsPicking(true) }}
        renderItem={(goods) => <ReturnCard goods={goods} />}
      />
      {isPicking && (
        <Picker
          title={t('returns.take')}
          source={CUSTOMERS}
          onPick={({ id }) => navigation.navigate('Return', { customerId: id })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
