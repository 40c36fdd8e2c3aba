import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { Refusal, type ActivityStep } from '@shelfround/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilteredList } from '@/components/assortments/FilteredList';
import { ProductFilterBar } from '@/components/assortments/ProductFilterBar';
import { WhereaboutsCard } from '@/components/audits/WhereaboutsCard';
import { WhereaboutsSheet } from '@/components/audits/WhereaboutsSheet';
import { Button } from '@/components/buttons/Button';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { StepProgress, StepToolbar } from '@/components/visits/StepToolbar';
import { useSession } from '@/context/session';
import { useProductFilter } from '@/hooks/assortments/useProductFilter';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import type { ListedProduct } from '@/services/entities/assortments';
import {
  getStepProducts,
  listLocationAudits,
  saveWhereabouts,
} from '@/services/entities/locationAudits';
import { completeStep } from '@/services/entities/steps';

export function LocationAuditScreen({ route }: StaticScreenProps<{ stepId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useLocalQuery(getStepProducts, route.params.stepId);
  return query.data ? (
    <LocationAudit {...query.data} />
  ) : (
    <PendingScreen title={t('locationAudits.title')} query={query} />
  );
}

type Props = { step: ActivityStep; products: ListedProduct[] };

function LocationAudit({ step, products }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const filter = useProductFilter();
  const [open, setOpen] = useState<ListedProduct>();
  const audits = new Map(
    useLocalQuery(listLocationAudits, step.visitId).data?.map((one) => [one.productId, one]),
  );
  const rows = useMemo(() => products.filter(filter.passes), [products, filter]);
  const [done, total] = [audits.size, products.length];

  async function finish(): Promise<void> {
    if (total > 0 && done === 0)
      throw new Refusal('nothing_located', t('locationAudits.nothingLocated'));
    await completeStep(store, step.id);
    navigation.goBack();
  }

  return (
    <Screen
      title={t('locationAudits.title')}
      fill
      footer={<Button label={t('common.done')} onPress={finish} />}
    >
      <StepToolbar>
        <StepProgress label={t('locationAudits.progress', { done, total })} share={done / total} />
        <ProductFilterBar filter={filter} hasAssortment={Boolean(products[0]?.status)} />
      </StepToolbar>
      <FilteredList
        filter={filter}
        rows={rows}
        renderRow={(product) => (
          <WhereaboutsCard
            product={product}
            found={audits.get(product.id)}
            onPlace={(place) => saveWhereabouts(store, step, product.id, { place })}
            onMore={() => setOpen(product)}
          />
        )}
      />
      {open && (
        <WhereaboutsSheet
          step={step}
          product={open}
          stored={audits.get(open.id)}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Screen>
  );
}
