import { SELLERS, type Product, type Role, type User } from '@shelfround/domain';
import type { ListRead } from '@/hooks/core/useList';
import type { Store } from '@/services/core/store';
import { findAssortment, listAssortments } from '@/services/entities/assortments';
import { findCustomer, listCustomers, type CustomerSummary } from '@/services/entities/customers';
import { findMonitoring, listMonitorings } from '@/services/entities/monitorings';
import { findProduct, listProducts } from '@/services/entities/products';
import {
  findTerritory,
  listTerritories,
  type TerritorySummary,
} from '@/services/entities/territories';
import { listColleagues } from '@/services/entities/territoryUsers';
import { findUser, listUsers } from '@/services/entities/users';
import { t } from '@/locales';
import type { EmptyStateProps } from '../data/EmptyState';
import type { IconName } from '../ui/Icon';

export type Named = { id: string; name: string };

/** One kind of record, as the picker lists and names it. */
export type PickerSource<T extends Named> = {
  icon: IconName;
  /** The list whose words say what is missing when there is nothing to choose. */
  subject?: 'assortments' | 'customers' | 'monitorings' | 'products' | 'territories';
  list: ListRead<T>;
  filter?: object;
  find(store: Store, id: string): Promise<Named | undefined>;
  subtitle?(item: T): string | null;
};

export function emptyStateOf<T extends Named>({ icon, subject }: PickerSource<T>): EmptyStateProps {
  return subject
    ? { icon, title: t(`${subject}.emptyTitle`), message: t(`${subject}.emptyMessage`) }
    : { icon, title: t('common.nothingToChoose') };
}

export const ASSORTMENTS: PickerSource<Named> = {
  icon: 'playlist-add-check',
  subject: 'assortments',
  list: listAssortments,
  find: findAssortment,
};

export const CUSTOMERS: PickerSource<CustomerSummary> = {
  icon: 'storefront',
  subject: 'customers',
  list: listCustomers,
  find: findCustomer,
  subtitle: ({ address }) => address,
};

export const MONITORINGS: PickerSource<Named> = {
  icon: 'fact-check',
  subject: 'monitorings',
  list: listMonitorings,
  find: findMonitoring,
};

export const PRODUCTS: PickerSource<Product> = {
  icon: 'inventory-2',
  subject: 'products',
  list: listProducts,
  find: findProduct,
  subtitle: ({ sku }) => sku,
};

export const TERRITORIES: PickerSource<TerritorySummary> = {
  icon: 'public',
  subject: 'territories',
  list: listTerritories,
  find: findTerritory,
  subtitle: ({ parentName }) => parentName,
};

export function usersWith(roles?: readonly Role[]): PickerSource<User> {
  return {
    icon: 'person',
    list: listUsers,
    filter: { roles },
    find: findUser,
    subtitle: ({ role }) => t(`roles.${role}`),
  };
}

export const COLLEAGUES = { ...usersWith(), list: listColleagues };
export const SELLING_COLLEAGUES = { ...usersWith(SELLERS), list: listColleagues };
