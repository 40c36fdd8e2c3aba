import type { NavigationProp } from '@react-navigation/native';
import type { ActivityStep, StepType } from '@shelfround/domain';

type Navigate = NavigationProp<ReactNavigation.RootParamList>['navigate'];

/** The screen that each type of step opens. A task has none: it is ticked in the list. */
export const STEP_SCREENS: Partial<Record<StepType, (go: Navigate, step: ActivityStep) => void>> = {
  monitoring: (go, { id }) => go('Monitoring', { stepId: id }),
  planogram: (go, { id }) => go('PlanogramCheck', { stepId: id }),
  location_audit: (go, { id }) => go('LocationAudit', { stepId: id }),
  asset_audit: (go, { id }) => go('AssetAudit', { stepId: id }),
  order: (go, { customerId }) => go('Order', { customerId }),
  return: (go, { customerId }) => go('Return', { customerId }),
  collection: (go, { customerId }) => go('Collection', { customerId }),
};
