import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { ASSORTMENT_STATUSES, type AssortmentStatus } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusFilter } from '@/components/assortments/StatusChips';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { Card } from '@/components/data/Card';
import { Item } from '@/components/data/Item';
import { ListScreen } from '@/components/data/ListScreen';
import { Picker } from '@/components/dialogs/Picker';
import { TERRITORIES } from '@/components/dialogs/pickerSources';
import { Sheet } from '@/components/dialogs/Sheet';
import { Panel } from '@/components/layout/Panel';
import { Row } from '@/components/layout/Stack';
import { Segments } from '@/components/ui/Segments';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { useList } from '@/hooks/core/useList';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import {
  findAssortment,
  giveAssortment,
  listAssortmentProducts,
  setAssortmentStatus,
} from '@/services/entities/assortments';

export function AssortmentScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { notify } = useNotices();
  const [status, setStatus] = useState<AssortmentStatus | null>(null);
  const [sheet, setSheet] = useState<'all' | 'territory'>();
  const filter = { assortmentId: id, status };
  const list = useList(listAssortmentProducts, filter);
  const choices = ASSORTMENT_STATUSES.map((value) => ({
    value,
    label: t(`assortments.statuses.${value}`),
  }));
  const close = (): void => setSheet(undefined);

  async function setAll(next: AssortmentStatus | null): Promise<void> {
    const shown = await listAssortmentProducts(store, {
      ...filter,
      search: list.search,
      limit: -1,
    });
    await setAssortmentStatus(store, id, shown, next);
    close();
  }

  async function giveTo(territory: { id: string }): Promise<void> {
    notify(t('assortments.given', { count: await giveAssortment(store, id, territory.id) }));
  }

  return (
    <>
      <ListScreen
        title={useLocalQuery(findAssortment, id).data?.name ?? ''}
        actions={
          <IconButton
            icon="edit"
            label={t('common.edit')}
            onPress={() => navigation.navigate('AssortmentForm', { id })}
          />
        }
        list={list}
        searchLabel={t('products.search')}
        filters={<StatusFilter value={status} onChange={setStatus} />}
        empty={{
          icon: 'inventory-2',
          title: t('assortments.noProducts'),
          message: t(status ? 'assortments.noProductsHint' : 'products.emptyMessage'),
        }}
        renderItem={(product) => (
          <Card title={product.name}>
            <Segments
              label={product.name}
              choices={choices}
              value={product.status}
              onChange={(next) =>
                setAssortmentStatus(store, id, [product], next === product.status ? null : next)
              }
            />
          </Card>
        )}
        footer={
          <Row gap="md">
            <Button
              flex={1}
              kind="secondary"
              label={t('assortments.setAll')}
              onPress={() => setSheet('all')}
            />
            <Button flex={2} label={t('assortments.give')} onPress={() => setSheet('territory')} />
          </Row>
        }
      />
      {sheet === 'territory' && (
        <Picker
          title={t('assortments.giveTitle')}
          source={TERRITORIES}
          onPick={giveTo}
          onClose={close}
        />
      )}
      {sheet === 'all' && (
        <Sheet title={t('assortments.setAllTitle')} onClose={close}>
          <Panel>
            {[...choices, { value: null, label: t('assortments.leaveOut') }].map(
              ({ value, label }) => (
                <Item key={label} title={label} end={false} onPress={() => setAll(value)} />
              ),
            )}
          </Panel>
        </Sheet>
      )}
    </>
  );
}
