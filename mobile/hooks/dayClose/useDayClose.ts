import type { DayReview } from '@shelfround/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { findDayClose, type DayCloseSummary } from '@/services/entities/dayCloses';
import { listProducts } from '@/services/entities/products';
import { useLocalQuery, useSteadyQuery } from '../core/useLocalQuery';
import { useServerQuery } from '../core/useServerQuery';

type Shown = {
  query: UseQueryResult<DayCloseSummary | null>;
  review: DayReview | null;
  nameOf(productId: string): string;
};

/** A day close with the server's latest account of it or, with no signal, the one that it first answered with. */
export function useDayClose(id: string): Shown {
  const { t } = useTranslation();
  const query = useLocalQuery(findDayClose, id);
  const latest = useServerQuery<DayReview>(`/day-closes/${id}/review`);
  const review =
    (query.data?.status === 'declared' ? latest.data : undefined) ?? query.data?.review ?? null;

  const ids = [...(review?.van ?? []), ...(review?.unsaleable ?? [])].map(
    ({ productId }) => productId,
  );
  const named = useSteadyQuery(listProducts, { ids, search: '', limit: -1 }).data;
  const nameOf = (productId: string): string =>
    named?.find((product) => product.id === productId)?.name ?? t('products.unknown');
  return { query, review, nameOf };
}
