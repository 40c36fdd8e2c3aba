import { useNavigation } from '@react-navigation/native';
import { missingSteps, Refusal, type ActivityStep, type Visit } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';
import { useProfile, useSession } from '@/context/session';
import { listSteps } from '@/services/entities/steps';
import { checkOut, describeMissing, pauseVisit, resumeVisit } from '@/services/entities/visits';
import { formatDuration } from '@/utils/duration';
import { Button } from '../buttons/Button';
import { Row } from '../layout/Stack';
import { Banner } from '../ui/Banner';
import { CheckInButton } from './CheckInButton';
import { GiveUpButton } from './GiveUpButton';

/** What moves the user's own unfinished visit on. */
export function VisitActions({ visit, steps }: { visit: Visit; steps: ActivityStep[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { notify } = useNotices();
  const { allowPause } = useProfile().company;
  const { id, status, customerId } = visit;
  const missing = missingSteps(steps);
  const [wasBlocked, setWasBlocked] = useState(false);

  function showBlock(error: unknown): void {
    if (!(error instanceof Refusal && error.code === 'steps_missing')) throw error;
    setWasBlocked(true);
  }

  async function leave({ checkInAt, checkOutAt }: Visit): Promise<void> {
    // Read afresh: a step ticked a moment ago may not be on screen yet.
    const count = (await listSteps(store, id)).filter((step) => step.status === 'done').length;
    notify(t('visits.checkedOut', { count, duration: formatDuration(checkInAt, checkOutAt) }));
    navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
  }

  if (status === 'planned')
    return (
      <Row gap="md">
        <GiveUpButton visit={visit} flex={1} />
        <CheckInButton customerId={customerId} visitId={id} flex={2} />
      </Row>
    );
  if (status === 'paused')
    return (
      <Button icon="play-arrow" label={t('visits.resume')} onPress={() => resumeVisit(store, id)} />
    );
  return (
    <>
      {wasBlocked && missing.length > 0 && (
        <Banner tone="danger" message={describeMissing(missing)} />
      )}
      <Row gap="md">
        {allowPause && (
          <Button
            flex={1}
            kind="secondary"
            label={t('visits.pause')}
            onPress={() => pauseVisit(store, id)}
          />
        )}
        <Button
          flex={2}
          icon="logout"
          label={t('visits.checkOut')}
          onPress={() => checkOut(store, id).then(leave, showBlock)}
        />
      </Row>
    </>
  );
}
