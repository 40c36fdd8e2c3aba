import { useNavigation } from '@react-navigation/native';
import { isOffice } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/data/Card';
import { ListScreen } from '@/components/data/ListScreen';
import { Pill } from '@/components/ui/Pill';
import { useProfile } from '@/context/session';
import { useList } from '@/hooks/core/useList';
import { listLog } from '@/services/entities/driverLog';
import { formatNumber, formatWeekday } from '@/utils/format';

export function DriverLogScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useProfile();
  const showsTeam = isOffice(user);
  return (
    <ListScreen
      title={t('driverLog.title')}
      list={useList(listLog)}
      searchLabel={showsTeam ? t('dayClose.search') : undefined}
      empty={{
        icon: 'speed',
        title: t('driverLog.emptyTitle'),
        message: t('driverLog.emptyMessage'),
      }}
      add={
        showsTeam
          ? undefined
          : { label: t('driverLog.add'), onPress: () => navigation.navigate('LogEntry') }
      }
      renderItem={({ id, userId, userName, date, odoStart, odoEnd, fuelLitres, trips, notes }) => (
        <Card
          title={[formatWeekday(date), showsTeam && userName].filter(Boolean).join(' · ')}
          pill={odoEnd === null && <Pill tone="warning" label={t('driverLog.open')} />}
          lines={[
            odoEnd === null
              ? { icon: 'speed', text: formatNumber(odoStart) }
              : {
                  icon: 'speed',
                  text: `${formatNumber(odoStart)} – ${formatNumber(odoEnd)}`,
                  end: t('driverLog.km', { km: odoEnd - odoStart }),
                },
            {
              icon: 'local-gas-station',
              text: fuelLitres ? t('driverLog.litresOf', { litres: fuelLitres }) : null,
            },
            { icon: 'route', text: trips.map(({ destination }) => destination).join(', ') },
            { icon: 'notes', text: notes },
          ]}
          onPress={userId === user.id ? () => navigation.navigate('LogEntry', { id }) : undefined}
        />
      )}
    />
  );
}
