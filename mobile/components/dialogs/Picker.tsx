import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useList } from '@/hooks/core/useList';
import type { Action } from '../buttons/Touchable';
import { Item } from '../data/Item';
import { RecordList } from '../data/RecordList';
import { emptyStateOf, type Named, type PickerSource } from './pickerSources';
import { Sheet } from './Sheet';

type Props<T extends Named> = {
  title: string;
  source: PickerSource<T>;
  onPick(item: T): unknown;
  onClose(): void;
  /** Offered for when the record does not exist yet. */
  create?: Action;
};

/** The one way to choose a record: by searching for its name. */
export function Picker<T extends Named>({
  title,
  source,
  onPick,
  onClose,
  create,
}: Props<T>): ReactNode {
  const { t } = useTranslation();
  const list = useList(source.list, source.filter);

  function closeThen(action: () => unknown): unknown {
    onClose();
    return action();
  }

  return (
    <Sheet title={title} onClose={onClose} fill>
      <RecordList
        list={list}
        searchLabel={t('common.search')}
        empty={emptyStateOf(source)}
        add={create && { label: create.label, onPress: () => closeThen(create.onPress) }}
        renderItem={(item) => (
          <Item
            icon={source.icon}
            title={item.name}
            subtitle={source.subtitle?.(item)}
            end={false}
            onPress={() => closeThen(() => onPick(item))}
          />
        )}
      />
    </Sheet>
  );
}
