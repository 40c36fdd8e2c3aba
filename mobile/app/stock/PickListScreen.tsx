import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { totalUnits } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { Headline } from '@/components/data/Headline';
import { Item } from '@/components/data/Item';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import { Banner } from '@/components/ui/Banner';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { usePositionWatch } from '@/hooks/map/usePosition';
import { findPickList, loadVan, type PickRequest } from '@/services/entities/pickLists';
import { formatNumber } from '@/utils/format';

export function PickListScreen({ route }: StaticScreenProps<Required<PickRequest>>): ReactNode {
  usePositionWatch();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { notify } = useNotices();
  const query = useLocalQuery(findPickList, route.params);
  const list = query.data;
  if (!list) return <PendingScreen title={t('picking.title')} query={query} />;

  const units = totalUnits(list.lines.map(({ toLoad }) => ({ qty: toLoad })));
  const hasWarehouse = Boolean(route.params.warehouseId);
  const shortCount = list.lines.filter(({ short }) => short > 0).length;

  async function load(): Promise<void> {
    await loadVan(store, route.params);
    notify(t('picking.done'));
    navigation.goBack();
  }

  return (
    <Screen
      title={[list.driverName, list.van?.name].filter(Boolean).join(' · ')}
      footer={
        <Button
          icon="local-shipping"
          label={t('picking.load')}
          disabled={units === 0 || !list.van}
          onPress={load}
        />
      }
    >
      <Headline label={t('picking.toLoad')} value={t('stock.units', { count: units })} />
      {!hasWarehouse && <Banner tone="warning" message={t('picking.needsWarehouse')} />}
      {!list.van && (
        <Banner tone="warning" message={t('picking.needsVan', { name: list.driverName })} />
      )}
      {hasWarehouse && shortCount > 0 && (
        <Banner tone="warning" message={t('picking.shortOf', { count: shortCount })} />
      )}
      <Panel>
        {list.lines.map(({ productId, product, needed, onBoard, toLoad, short }) => (
          <Item
            key={productId}
            title={product?.name ?? t('products.unknown')}
            subtitle={`${product?.sku}\n${t('picking.figures', { needed, onBoard })}`}
            end={
              <Stack gap="xs" align="flex-end">
                <Text variant="heading">{formatNumber(toLoad)}</Text>
                {short > 0 && <Pill tone="danger" label={t('picking.shortBy', { qty: short })} />}
              </Stack>
            }
          />
        ))}
      </Panel>
    </Screen>
  );
}
