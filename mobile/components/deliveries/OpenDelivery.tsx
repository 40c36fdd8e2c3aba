import {
  hasPin,
  linesTotal,
  pricedDelivered,
  statusOfOutcome,
  sumByProduct,
  totalUnits,
} from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/context/device';
import { useProfile, useSession } from '@/context/session';
import { useFaults } from '@/hooks/core/useFaults';
import { usePositionWatch } from '@/hooks/map/usePosition';
import { deliver, failDelivery, type DeliveryDetail } from '@/services/entities/deliveries';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { CustomerFact } from '../customers/CustomerFact';
import { Headline } from '../data/Headline';
import { ReasonSheet } from '../dialogs/ReasonSheet';
import { Panel } from '../layout/Panel';
import { Screen } from '../layout/Screen';
import { Row, Stack } from '../layout/Stack';
import { QuantityRow } from '../products/QuantityRow';
import { Banner } from '../ui/Banner';
import { SignatureDialog } from './SignatureDialog';

const REASONS = {
  short: ['notOnVan', 'damaged', 'refused'],
  failure: ['closed', 'refused', 'noTime'],
} as const;

/** A stop that its driver has still to make. Quantities start at what was ordered. */
export function OpenDelivery({ delivery }: { delivery: DeliveryDetail }): ReactNode {
  usePositionWatch();
  const { t } = useTranslation();
  const { store } = useSession();
  const { company, formatMoney } = useProfile();
  const { openDirections } = useDevice();
  const { hasFaults, onFault } = useFaults();
  const ordered = sumByProduct(delivery.lines);
  const [quantities, setQuantities] = useState(ordered);
  const [asking, setAsking] = useState<keyof typeof REASONS>();
  const [signing, setSigning] = useState<{ reason: string }>();

  const outcome = {
    lines: delivery.lines,
    deliveredLines: [...quantities].map(([productId, qty]) => ({ productId, qty })),
  };
  const status = statusOfOutcome(outcome);
  const summary = `${t('stock.units', { count: totalUnits(outcome.deliveredLines) })} · ${formatMoney(linesTotal(pricedDelivered(outcome), company.digits))}`;

  async function giveReason(reason: string): Promise<void> {
    if (asking === 'failure') await failDelivery(store, delivery.id, reason);
    else setSigning({ reason });
  }

  return (
    <Screen
      title={delivery.customerName ?? t('deliveries.one')}
      actions={
        hasPin(delivery) && (
          <IconButton
            icon="directions"
            label={t('map.directions')}
            onPress={() => openDirections(delivery)}
          />
        )
      }
      footer={
        <Row gap="md">
          <Button
            flex={1}
            kind="neutral"
            label={t('deliveries.fail')}
            onPress={() => setAsking('failure')}
          />
          <Button
            flex={1.4}
            label={t(status === 'delivered' ? 'deliveries.inFull' : 'deliveries.inPart')}
            disabled={status === 'failed' || hasFaults}
            onPress={() => (status === 'partial' ? setAsking('short') : setSigning({ reason: '' }))}
          />
        </Row>
      }
    >
      <Headline label={delivery.address || t('deliveries.one')} value={summary} />
      {delivery.note ? <Banner tone="info" message={delivery.note} /> : null}
      <Stack>
        {[...ordered].map(([productId, qty]) => {
          const product = delivery.ordered.find((line) => line.productId === productId)?.product;
          return (
            product && (
              <QuantityRow
                key={productId}
                product={product}
                detail={t('deliveries.ordered', { qty, unit: product.unit })}
                qty={quantities.get(productId) ?? 0}
                max={qty}
                onChange={(_, next) => setQuantities(new Map(quantities).set(productId, next))}
                onFault={onFault}
              />
            )
          );
        })}
      </Stack>
      <Panel>
        <CustomerFact of={delivery} />
      </Panel>
      {asking && !signing && (
        <ReasonSheet
          title={t(`deliveries.why.${asking}`)}
          reasons={REASONS[asking].map((reason) => t(`deliveries.reasons.${reason}`))}
          onGive={giveReason}
          onClose={() => setAsking(undefined)}
        />
      )}
      {signing && (
        <SignatureDialog
          summary={summary}
          onSign={(signature, signerName) =>
            deliver(store, delivery.id, {
              ...signing,
              deliveredLines: outcome.deliveredLines,
              signature,
              signerName,
            })
          }
          onClose={() => setSigning(undefined)}
        />
      )}
    </Screen>
  );
}
