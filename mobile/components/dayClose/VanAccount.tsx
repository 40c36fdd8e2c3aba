import { sumByProduct, VAN_FIGURES, type DayReview, type Quantity } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber, formatSigned } from '@/utils/format';
import { Item } from '../data/Item';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';
import { Stack } from '../layout/Stack';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

type Props = { review: DayReview; vanCount: Quantity[]; nameOf(productId: string): string };

/** How each product came to what should be on the van, what was counted, and what came back unfit for sale. */
export function VanAccount({ review: { van, unsaleable }, vanCount, nameOf }: Props): ReactNode {
  const { t } = useTranslation();
  const counted = sumByProduct(vanCount);
  return (
    <>
      {van.length > 0 && (
        <Section title={t('dayClose.van')}>
          <Panel>
            {van.map(({ productId, figures, expected }) => {
              const gap = (counted.get(productId) ?? expected) - expected;
              return (
                <Item
                  key={productId}
                  title={nameOf(productId)}
                  subtitle={VAN_FIGURES.filter((figure) => figures[figure])
                    .map((figure) =>
                      t(`dayClose.figures.${figure}`, { qty: formatSigned(figures[figure] ?? 0) }),
                    )
                    .join(' · ')}
                  end={
                    <Stack gap="xs" align="flex-end">
                      <Text variant="heading">{formatNumber(expected)}</Text>
                      {gap !== 0 && (
                        <Pill
                          tone="danger"
                          label={t(gap < 0 ? 'picking.shortBy' : 'dayClose.overBy', {
                            qty: Math.abs(gap),
                          })}
                        />
                      )}
                    </Stack>
                  }
                />
              );
            })}
          </Panel>
        </Section>
      )}
      {unsaleable.length > 0 && (
        <Section title={t('dayClose.unsaleable')}>
          <Panel>
            {unsaleable.map(({ productId, qty }) => (
              <Item
                key={productId}
                title={nameOf(productId)}
                end={<Text variant="heading">{formatNumber(qty)}</Text>}
              />
            ))}
          </Panel>
        </Section>
      )}
    </>
  );
}
