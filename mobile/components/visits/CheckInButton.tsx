import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import { useCheckIn } from '@/hooks/visits/useCheckIn';
import { formatDistance } from '@/utils/distance';
import { Button } from '../buttons/Button';
import { ReasonSheet } from '../dialogs/ReasonSheet';

type Props = {
  customerId: string;
  /** Without one it is "Visit now". */
  visitId?: string;
  flex?: number;
};

/** Checks in, asking why if the store is far away, and opens the visit. */
export function CheckInButton({ customerId, visitId, flex }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { proximityRadiusM } = useProfile().company;
  const { start, tooFar } = useCheckIn({ customerId, visitId }, ({ id }) =>
    navigation.navigate('Visit', { id }, { pop: true }),
  );
  return (
    <>
      <Button
        flex={flex}
        icon="login"
        label={t(visitId ? 'visits.checkIn' : 'visits.now')}
        onPress={start}
      />
      {tooFar && (
        <ReasonSheet
          title={t('visits.far.title', { distance: formatDistance(tooFar.distanceM) })}
          message={t('visits.far.message', { radius: formatDistance(proximityRadiusM) })}
          reasons={t('visits.far.reasons', { returnObjects: true })}
          onGive={tooFar.explain}
          onClose={tooFar.dismiss}
        />
      )}
    </>
  );
}
