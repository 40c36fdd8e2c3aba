import type { StorePlace } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedProduct } from '@/services/entities/assortments';
import type { Whereabouts } from '@/services/entities/locationAudits';
import { StatusPill } from '../assortments/StatusChips';
import { IconButton } from '../buttons/IconButton';
import { Card } from '../data/Card';
import { Row, Stack } from '../layout/Stack';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';

type Props = {
  product: ListedProduct;
  found: Whereabouts | undefined;
  onPlace(place: StorePlace): unknown;
  onMore(): void;
};

/** The two usual places take one tap. The rest are in the details. */
export function WhereaboutsCard({ product, found, onPlace, onMore }: Props): ReactNode {
  const { t } = useTranslation();
  const places = new Set<StorePlace>(['main_shelf', found?.place ?? 'absent', 'absent']);
  const details = [
    found?.shelfLevel && t(`locationAudits.levels.${found.shelfLevel}`),
    found?.facings && t('locationAudits.facingCount', { count: found.facings }),
  ].filter(Boolean);
  return (
    <Card title={product.name} pill={<StatusPill status={product.status} />}>
      <Row>
        <Stack flex={1}>
          <Segments
            label={product.name}
            choices={[...places].map((value) => ({
              value,
              label: t(`locationAudits.places.${value}`),
            }))}
            value={found?.place}
            onChange={onPlace}
          />
        </Stack>
        <IconButton
          kind="secondary"
          icon="more-horiz"
          label={t('locationAudits.details', { name: product.name })}
          onPress={onMore}
        />
      </Row>
      {details.length > 0 && (
        <Text variant="small" color="muted">
          {details.join(' · ')}
        </Text>
      )}
    </Card>
  );
}
