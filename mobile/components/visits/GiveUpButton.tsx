import { useNavigation } from '@react-navigation/native';
import type { Visit } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { skipVisit } from '@/services/entities/visits';
import { Button } from '../buttons/Button';
import { ReasonSheet } from '../dialogs/ReasonSheet';

/** Skips a planned visit, or abandons an open one. Either needs a reason. */
export function GiveUpButton({ visit, flex }: { visit: Visit; flex?: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const [isAsking, setIsAsking] = useState(false);
  const way = visit.status === 'planned' ? 'skip' : 'abandon';

  async function giveUp(reason: string): Promise<void> {
    await skipVisit(store, visit.id, reason);
    navigation.goBack();
  }

  return (
    <>
      <Button
        flex={flex}
        kind={way === 'skip' ? 'neutral' : 'plain'}
        label={t(`visits.${way}.action`)}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ReasonSheet
          title={t(`visits.${way}.title`)}
          message={t(`visits.${way}.message`)}
          reasons={t(`visits.${way}.reasons`, { returnObjects: true })}
          onGive={giveUp}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
