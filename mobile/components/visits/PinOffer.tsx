import { hasPin } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { updateCustomer } from '@/services/entities/customers';
import type { Stop } from '@/services/entities/visits';
import { Banner } from '../ui/Banner';

/** Offers the place of check-in as the pin of a customer that has none. */
export function PinOffer({ visit }: { visit: Stop }): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const { notify } = useNotices();
  const lacksPin = visit.customerName !== null && !hasPin({ lat: visit.lat, lng: visit.lng });
  const place = { lat: visit.checkInLat, lng: visit.checkInLng };
  if (!lacksPin || !hasPin(place) || visit.flags.includes('mocked_location')) return null;

  async function accept(): Promise<void> {
    await updateCustomer(store, visit.customerId, place);
    notify(t('visits.pin.done'));
  }

  return (
    <Banner
      tone="info"
      icon="add-location-alt"
      message={t('visits.pin.offer')}
      action={{ label: t('visits.pin.action'), onPress: accept }}
    />
  );
}
