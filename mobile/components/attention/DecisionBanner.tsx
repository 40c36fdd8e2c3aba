import type { ReactNode } from 'react';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { describeDecision, listDecisions } from '@/services/entities/decisions';
import { Banner } from '../ui/Banner';

export function DecisionBanner({ recordId }: { recordId: string }): ReactNode {
  const decision = useLocalQuery(listDecisions, { recordId, limit: 1 }).data?.[0];
  return decision ? <Banner tone="info" icon="gavel" message={describeDecision(decision)} /> : null;
}
