import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/hooks/core/useList';
import { usePosition } from '@/hooks/map/usePosition';
import { listNearestPins } from '@/services/entities/pins';
import { RecordList } from '../data/RecordList';
import { PinCard } from './PinCard';

/** Takes the map's place on a phone that cannot show one. */
export function NearestCustomers(): ReactNode {
  const { t } = useTranslation();
  const position = usePosition();
  const list = useList(listNearestPins, {
    from: position && { lat: position.lat, lng: position.lng },
  });
  return (
    <RecordList
      list={list}
      searchLabel={t('customers.search')}
      empty={{ icon: 'place', title: t('map.emptyTitle'), message: t('map.emptyMessage') }}
      renderItem={(pin) => <PinCard pin={pin} />}
    />
  );
}
