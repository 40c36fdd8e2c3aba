import { useNavigation } from '@react-navigation/native';
import { distanceM } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { usePosition } from '@/hooks/map/usePosition';
import type { Pin } from '@/services/entities/pins';
import { formatDistance } from '@/utils/distance';
import { Card } from '../data/Card';
import { Icon } from '../ui/Icon';

export function PinCard({ pin }: { pin: Pin }): ReactNode {
  const navigation = useNavigation();
  const position = usePosition();
  const distance = position ? formatDistance(distanceM(position, pin)) : undefined;
  return (
    <Card
      title={pin.name}
      pill={<Icon name="chevron-right" color="muted" />}
      lines={[
        pin.address
          ? { icon: 'place', text: pin.address, end: distance }
          : { icon: 'near-me', text: distance },
      ]}
      onPress={() => navigation.navigate('Customer', { id: pin.id })}
    />
  );
}
