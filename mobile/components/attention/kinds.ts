import type { NavigationProp } from '@react-navigation/native';
import type { AttentionKind } from '@shelfround/domain';
import type { Tone } from '@/styles/theme';

type Navigate = NavigationProp<ReactNavigation.RootParamList>['navigate'];

type KindLook = {
  tone: Tone;
  /** The strings that word its reasons, by code. Without any, a reason is a refusal with its own words. */
  reasons?: string;
  open?(go: Navigate, recordId: string): void;
};

export const ATTENTION_LOOKS: Record<AttentionKind, KindLook> = {
  refused: { tone: 'danger' },
  order: { tone: 'warning', reasons: 'orders.flags', open: (go, id) => go('OrderDetail', { id }) },
  return: {
    tone: 'info',
    reasons: 'returns.reasons',
    open: (go, id) => go('ReturnDetail', { id }),
  },
  invoice: {
    tone: 'warning',
    reasons: 'attention.reasons',
    open: (go, id) => go('Invoice', { id }),
  },
  delivery: {
    tone: 'warning',
    reasons: 'deliveries.flags',
    open: (go, id) => go('Delivery', { id }),
  },
  visit: { tone: 'warning', reasons: 'visits.flags', open: (go, id) => go('Visit', { id }) },
};
