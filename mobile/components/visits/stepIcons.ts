import type { StepType } from '@shelfround/domain';
import type { IconName } from '../ui/Icon';

export const STEP_ICONS: Record<StepType, IconName> = {
  monitoring: 'fact-check',
  planogram: 'grid-on',
  location_audit: 'shelves',
  asset_audit: 'kitchen',
  order: 'shopping-cart',
  return: 'assignment-return',
  collection: 'payments',
  task: 'check-box-outline-blank',
};
