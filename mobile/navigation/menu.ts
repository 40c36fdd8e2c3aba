import { OFFICE, ROLES, SELLERS, STOCK_KEEPERS, type Role } from '@shelfround/domain';
import type { ParseKeys } from 'i18next';
import type { IconName } from '@/components/ui/Icon';
import type { menu } from '@/locales/en';

type Routes = ReactNavigation.RootParamList;

export type MenuEntry = {
  section: keyof typeof menu.sections;
  /** A screen that needs no parameters. */
  screen: { [Name in keyof Routes]: undefined extends Routes[Name] ? Name : never }[keyof Routes];
  label: Extract<ParseKeys, `${string}.title`>;
  icon: IconName;
  roles: readonly Role[];
  /** The roles that also get it as a shortcut on Today. */
  onTodayFor?: readonly Role[];
};

/** In the order shown. */
export const MENU: readonly MenuEntry[] = [
  {
    section: 'own',
    screen: 'Attention',
    label: 'attention.title',
    icon: 'notification-important',
    roles: OFFICE,
    onTodayFor: OFFICE,
  },
  {
    section: 'own',
    screen: 'Decisions',
    label: 'decisions.title',
    icon: 'gavel',
    roles: ['rep', 'driver', 'warehouse'],
  },
  {
    section: 'own',
    screen: 'Figures',
    label: 'kpis.title',
    icon: 'insights',
    roles: ['rep', 'driver'],
  },
  {
    section: 'own',
    screen: 'DayCloses',
    label: 'dayClose.title',
    icon: 'task-alt',
    roles: ROLES,
    onTodayFor: ['rep', 'driver', 'warehouse', 'supervisor'],
  },
  {
    section: 'sales',
    screen: 'Orders',
    label: 'orders.title',
    icon: 'receipt-long',
    roles: ROLES,
    onTodayFor: ['rep'],
  },
  {
    section: 'sales',
    screen: 'Invoices',
    label: 'invoices.title',
    icon: 'request-quote',
    roles: SELLERS,
  },
  {
    section: 'sales',
    screen: 'Collections',
    label: 'payments.title',
    icon: 'payments',
    roles: SELLERS,
  },
  {
    section: 'sales',
    screen: 'Returns',
    label: 'returns.title',
    icon: 'assignment-return',
    roles: SELLERS,
  },
  {
    section: 'logistics',
    screen: 'Dispatch',
    label: 'dispatch.title',
    icon: 'local-shipping',
    roles: OFFICE,
    onTodayFor: OFFICE,
  },
  {
    section: 'logistics',
    screen: 'Round',
    label: 'deliveries.title',
    icon: 'local-shipping',
    roles: ['driver'],
  },
  {
    section: 'logistics',
    screen: 'PickLists',
    label: 'picking.title',
    icon: 'checklist',
    roles: STOCK_KEEPERS,
    onTodayFor: ['warehouse'],
  },
  {
    section: 'logistics',
    screen: 'Stock',
    label: 'stock.title',
    icon: 'warehouse',
    roles: ['rep', 'driver', ...STOCK_KEEPERS],
    onTodayFor: ['warehouse'],
  },
  {
    section: 'logistics',
    screen: 'Products',
    label: 'products.title',
    icon: 'inventory-2',
    roles: ROLES,
    onTodayFor: ['warehouse'],
  },
  {
    section: 'logistics',
    screen: 'DriverLog',
    label: 'driverLog.title',
    icon: 'speed',
    roles: SELLERS,
    onTodayFor: ['driver'],
  },
  {
    section: 'team',
    screen: 'TeamBoard',
    label: 'dashboard.title',
    icon: 'insights',
    roles: OFFICE,
    onTodayFor: ['supervisor'],
  },
  {
    section: 'team',
    screen: 'Targets',
    label: 'targets.title',
    icon: 'track-changes',
    roles: OFFICE,
  },
  {
    section: 'team',
    screen: 'Tasks',
    label: 'tasks.title',
    icon: 'assignment',
    roles: OFFICE,
  },
  {
    section: 'team',
    screen: 'Campaigns',
    label: 'campaigns.title',
    icon: 'campaign',
    roles: OFFICE,
  },
  {
    section: 'reports',
    screen: 'VisitReviews',
    label: 'review.title',
    icon: 'rate-review',
    roles: OFFICE,
  },
  {
    section: 'reports',
    screen: 'EmptyShelves',
    label: 'gaps.title',
    icon: 'remove-shopping-cart',
    roles: OFFICE,
  },
  {
    section: 'reports',
    screen: 'Answers',
    label: 'answers.title',
    icon: 'question-answer',
    roles: OFFICE,
  },
  {
    section: 'reports',
    screen: 'Gallery',
    label: 'gallery.title',
    icon: 'photo-library',
    roles: OFFICE,
  },
  {
    section: 'reports',
    screen: 'Export',
    label: 'exporting.title',
    icon: 'download',
    roles: ['warehouse', ...OFFICE],
  },
  {
    section: 'stores',
    screen: 'Assortments',
    label: 'assortments.title',
    icon: 'playlist-add-check',
    roles: OFFICE,
  },
  {
    section: 'stores',
    screen: 'Monitorings',
    label: 'monitorings.title',
    icon: 'fact-check',
    roles: OFFICE,
  },
  {
    section: 'stores',
    screen: 'Planograms',
    label: 'planograms.title',
    icon: 'grid-on',
    roles: OFFICE,
  },
  {
    section: 'stores',
    screen: 'Assets',
    label: 'assets.title',
    icon: 'kitchen',
    roles: OFFICE,
  },
  {
    section: 'stores',
    screen: 'Templates',
    label: 'templates.title',
    icon: 'checklist',
    roles: OFFICE,
  },
  {
    section: 'company',
    screen: 'Company',
    label: 'company.title',
    icon: 'business',
    roles: ['admin'],
  },
  {
    section: 'company',
    screen: 'Users',
    label: 'users.title',
    icon: 'group',
    roles: ['admin'],
    onTodayFor: ['admin'],
  },
  {
    section: 'company',
    screen: 'Territories',
    label: 'territories.title',
    icon: 'public',
    roles: OFFICE,
  },
  {
    section: 'company',
    screen: 'Locations',
    label: 'locations.title',
    icon: 'garage',
    roles: ['admin'],
  },
  {
    section: 'company',
    screen: 'Import',
    label: 'imports.title',
    icon: 'upload-file',
    roles: ['admin'],
    onTodayFor: ['admin'],
  },
  { section: 'system', screen: 'Keys', label: 'keys.title', icon: 'vpn-key', roles: ['admin'] },
  {
    section: 'system',
    screen: 'ChangeHistory',
    label: 'history.title',
    icon: 'history',
    roles: ['admin'],
  },
  {
    section: 'system',
    screen: 'Telemetry',
    label: 'telemetry.title',
    icon: 'monitor-heart',
    roles: ['admin'],
  },
];
