import type { Customer, Fields } from '@shelfround/domain';
import { RowFault } from '../faults.ts';
import type { Values } from './kind.ts';

/** A city with no address column beside it never replaces a stored address. */
export function composeAddress(
  { address, city, postcode }: Values,
  stored?: Pick<Customer, 'address'>,
): string {
  if (address === undefined && stored) return stored.address;
  const written = String(address ?? '')
    .toLowerCase()
    .split(/, ?/);
  const extras = [city, postcode].filter((part) => !written.includes(String(part).toLowerCase()));
  return [address, ...extras].filter(Boolean).join(', ');
}

/** Empty coordinates, or 0,0, keep the pin that a rep may have set at the store. */
export function composePin(values: Values, stored: Customer | undefined): Fields {
  const { lat = stored?.lat ?? null, lng = stored?.lng ?? null } = values;
  if (!lat && !lng) return { lat: stored?.lat, lng: stored?.lng };
  if (lat !== null && lng !== null) return { lat, lng };
  throw new RowFault(lat === null ? 'lat' : 'lng', 'A pin needs both a latitude and a longitude.');
}

/** Fills the first contact. A row with no contact details keeps those that were entered in the app. */
export function composeContacts(values: Values, stored: Customer | undefined): Fields[] {
  const contacts = stored?.contacts ?? [];
  if (!values.contactName && !values.contactPhone && !values.contactEmail) return contacts;
  const [first, ...others] = contacts;
  const {
    contactName = first?.name,
    contactPhone = first?.phone,
    contactEmail = first?.email,
  } = values;
  return [
    { name: contactName ?? '', phone: contactPhone ?? '', email: contactEmail ?? '' },
    ...others,
  ];
}
