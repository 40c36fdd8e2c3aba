import { useIsFocused } from '@react-navigation/native';
import { groupBy, type AttentionItem, type AttentionKind } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AttentionCard } from '@/components/attention/AttentionCard';
import { RulingSheet } from '@/components/attention/RulingSheet';
import { IconButton } from '@/components/buttons/IconButton';
import { ListScreen } from '@/components/data/ListScreen';
import { Chips } from '@/components/ui/Chips';
import { useAttention } from '@/hooks/attention/useAttention';

export function AttentionScreen(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { query, decide } = useAttention();
  const [chosenKind, setKind] = useState<AttentionKind | null>(null);
  const [opened, setOpened] = useState<AttentionItem>();
  const byKind = groupBy(query.data ?? [], (item) => item.kind);
  const kind = chosenKind && byKind.has(chosenKind) ? chosenKind : null;
  const choices = [...byKind].map(([value, { length }]) => ({
    value,
    label: t('attention.counted', { name: t(`attention.kinds.${value}.name`), total: length }),
  }));
  const shown = { ...query, data: kind ? byKind.get(kind) : query.data } as typeof query;
  return (
    <>
      <ListScreen
        title={t('attention.title')}
        actions={
          <IconButton
            icon="refresh"
            label={t('attention.refresh')}
            onPress={() => query.refetch({ throwOnError: true })}
          />
        }
        list={{ query: shown, search: '', setSearch: () => undefined, loadMore: () => undefined }}
        filters={
          choices.length > 1 && (
            <Chips
              choices={[{ value: null, label: t('common.all') }, ...choices]}
              value={kind}
              onChange={setKind}
            />
          )
        }
        empty={{
          icon: 'task-alt',
          title: t('attention.emptyTitle'),
          message: t('attention.emptyMessage'),
        }}
        renderItem={(item) => <AttentionCard item={item} onPress={() => setOpened(item)} />}
      />
      {opened && isFocused && (
        <RulingSheet item={opened} decide={decide} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}
