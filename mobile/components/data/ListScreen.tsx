import type { ReactNode } from 'react';
import { Screen, type ScreenProps } from '../layout/Screen';
import { PullToSync } from '../sync/PullToSync';
import { RecordList, type RecordListProps } from './RecordList';

type Props<T> = RecordListProps<T> & Pick<ScreenProps, 'title' | 'actions' | 'footer'>;

export function ListScreen<T extends { id: string }>({
  title,
  actions,
  footer,
  ...list
}: Props<T>): ReactNode {
  return (
    <Screen title={title} actions={actions} footer={footer} fill>
      <RecordList {...list} refreshControl={<PullToSync />} />
    </Screen>
  );
}
