import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { useToday } from '@/hooks/core/useToday';
import { planVisit } from '@/services/entities/plans';
import { formatWeekday } from '@/utils/format';
import { Button } from '../buttons/Button';
import { DayDialog } from '../dialogs/DayDialog';
import { Row } from '../layout/Stack';
import { CheckInButton } from './CheckInButton';

export function StartVisitButtons({ customerId }: { customerId: string }): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const { notify } = useNotices();
  const today = useToday();
  const [isPlanning, setIsPlanning] = useState(false);

  async function plan(day: string): Promise<void> {
    await planVisit(store, customerId, day);
    notify(t('visits.planned', { day: formatWeekday(day) }));
  }

  return (
    <Row gap="md">
      <Button
        flex={1}
        kind="secondary"
        label={t('visits.plan')}
        onPress={() => setIsPlanning(true)}
      />
      <CheckInButton flex={2} customerId={customerId} />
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
