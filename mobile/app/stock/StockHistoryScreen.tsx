import type { StaticScreenProps } from '@react-navigation/native';
import { changeAt, STOCK_HISTORY_DAYS } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/data/Card';
import { Headline } from '@/components/data/Headline';
import { ListScreen } from '@/components/data/ListScreen';
import { UnsentPill } from '@/components/sync/UnsentPill';
import { Text } from '@/components/ui/Text';
import { useList } from '@/hooks/core/useList';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { listLocations } from '@/services/entities/locations';
import { listMoves, listStock, type MoveSummary } from '@/services/entities/stock';
import { formatMoment, formatNumber, formatSigned } from '@/utils/format';

export function StockHistoryScreen({
  route,
}: StaticScreenProps<{ locationId: string; productId: string }>): ReactNode {
  const { locationId, productId } = route.params;
  const { t } = useTranslation();
  const list = useList(listMoves, route.params);
  const product = useLocalQuery(listStock, { locationId, ids: [productId], search: '', limit: 1 })
    .data?.[0];
  const places = useLocalQuery(listLocations).data;
  const nameOf = (id: string | null): string =>
    places?.find((place) => place.id === id)?.name ?? '';

  function describe({ type, source, from, to, counted }: MoveSummary): string {
    if (type === 'load')
      return to === locationId
        ? t('stock.moves.in', { name: nameOf(from) })
        : t('stock.moves.out', { name: nameOf(to) });
    if (type === 'adjust') return t(to ? 'stock.moves.received' : 'stock.moves.writtenOff');
    if (counted !== null) return t('stock.moves.counted', { qty: counted });
    return t(`stock.moves.${source === 'delivery' ? source : type}`);
  }

  return (
    <ListScreen
      title={product?.name ?? ''}
      list={list}
      filters={
        <Headline label={nameOf(locationId)} value={formatNumber(product?.qty ?? 0)}>
          <Text variant="small" color="onHeroMuted">
            {t('stock.lastDays', { days: STOCK_HISTORY_DAYS })}
          </Text>
        </Headline>
      }
      empty={{ icon: 'history', title: t('stock.noMoves') }}
      renderItem={(move) => (
        <Card
          title={describe(move)}
          pill={move.unsent && <UnsentPill state={move.unsent} />}
          lines={[
            {
              icon: 'schedule',
              text: [formatMoment(move.movedAt), move.userName].filter(Boolean).join(' · '),
              end: formatSigned(changeAt(locationId, move)),
            },
            { icon: 'notes', text: move.reason },
          ]}
        />
      )}
    />
  );
}
