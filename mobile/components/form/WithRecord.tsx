import type { ReactNode } from 'react';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import type { Store } from '@/services/core/store';
import { PendingScreen } from '../layout/Screen';

type Props<T> = {
  id: string | undefined;
  find(store: Store, id: string): Promise<T | undefined>;
  children(record: T | undefined): ReactNode;
};

/** Lets one form serve both create and edit: with an id, it waits for that record. */
export function WithRecord<T>({ id, find, children }: Props<T>): ReactNode {
  const query = useLocalQuery(find, id ?? '');
  if (!id) return children(undefined);
  return query.data ? children(query.data) : <PendingScreen title="" query={query} />;
}
