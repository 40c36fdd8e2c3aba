import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductFilter } from '@/hooks/assortments/useProductFilter';
import { SearchBox } from '../form/SearchBox';
import { StatusFilter } from './StatusChips';

type Props = { filter: ProductFilter; hasAssortment: boolean };

export function ProductFilterBar({ filter, hasAssortment }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SearchBox label={t('products.search')} value={filter.search} onChange={filter.setSearch} />
      {hasAssortment && <StatusFilter value={filter.status} onChange={filter.setStatus} />}
    </>
  );
}
