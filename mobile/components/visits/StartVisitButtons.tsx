import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { useToday } from '@/hooks/core/useToday';
import { useCheckIn } from '@/hooks/visits/useCheckIn';
import { planVisit } from '@/services/entities/visits';
import { formatWeekday } from '@/utils/format';
import { Button } from '../buttons/Button';
import { DayDialog } from '../dialogs/DayDialog';
import { Row } from '../layout/Stack';

export function StartVisitButtons({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { notify } = useNotices();
  const { visitNow } = useCheckIn();
  const today = useToday();
  const [isPlanning, setIsPlanning] = useState(false);

  async function plan(day: string): Promise<void> {
    await planVisit(store, customerId, day);
    notify(t('visits.planned', { day: formatWeekday(day) }));
  }

  async function start(): Promise<void> {
    const { id } = await visitNow(customerId);
    navigation.navigate('Visit', { id }, { pop: true });
  }

  return (
    <Row gap="md">
      <Button
        flex={1}
        kind="secondary"
        label={t('visits.plan')}
        onPress={() => setIsPlanning(true)}
      />
      <Button flex={2} icon="login" label={t('visits.now')} onPress={start} />
      {isPlanning && (
        <DayDialog
          title={t('visits.plan')}
          day={today}
          onPick={plan}
          onClose={() => setIsPlanning(false)}
        />
      )}
    </Row>
  );
}
