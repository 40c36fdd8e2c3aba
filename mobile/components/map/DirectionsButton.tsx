import type { Point } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/context/device';
import { Button } from '../buttons/Button';

export function DirectionsButton({ to, flex }: { to: Point; flex?: number }): ReactNode {
  const { t } = useTranslation();
  const { openDirections } = useDevice();
  return (
    <Button
      flex={flex}
      kind="secondary"
      icon="directions"
      label={t('map.directions')}
      onPress={() => openDirections(to)}
    />
  );
}
