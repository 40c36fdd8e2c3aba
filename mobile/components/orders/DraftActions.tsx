import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/context/session';
import type { DraftEditor } from '@/hooks/orders/useOrderDraft';
import type { VanSale } from '@/hooks/orders/useVanSale';
import type { ProductScanning } from '@/hooks/scanning/useProductScanner';
import { Button } from '../buttons/Button';
import { Row, Stack } from '../layout/Stack';
import { ScanButton } from '../scanning/ProductScanner';
import { Banner } from '../ui/Banner';
import { Chip } from '../ui/Chips';
import { Text } from '../ui/Text';

type Props = {
  draft: DraftEditor;
  scanner: ProductScanning;
  vanSale: VanSale;
  hasFaults: boolean;
  onSubmit(): Promise<void>;
};

/** Pinned under the products: the warnings, the total, the camera and Submit. */
export function DraftActions({ draft, scanner, vanSale, hasFaults, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useProfile();
  return (
    <>
      {hasFaults && <Banner tone="danger" message={t('orders.correctQuantity')} />}
      {!hasFaults && draft.overCredit > 0 && (
        <Banner
          tone="warning"
          message={t('orders.overCredit', { amount: formatMoney(draft.overCredit) })}
        />
      )}
      {vanSale.hasVan && (
        <Chip
          role="checkbox"
          icon={vanSale.isOn ? 'check' : 'local-shipping'}
          label={t('vanSales.toggle')}
          selected={vanSale.isOn}
          onPress={vanSale.toggle}
        />
      )}
      <Row>
        <Stack flex={1} gap="xs">
          <Text
            variant="small"
            color="muted"
          >{`${t('orders.total')} · ${t('orders.lines', { count: draft.lines.length })}`}</Text>
          <Text variant="title" adjustsFontSizeToFit numberOfLines={1}>
            {formatMoney(draft.total)}
          </Text>
        </Stack>
        <ScanButton scanner={scanner} />
        <Button
          flex={1}
          label={t(vanSale.isOn ? 'vanSales.sell' : 'orders.submit')}
          disabled={draft.lines.length === 0 || hasFaults}
          onPress={onSubmit}
        />
      </Row>
    </>
  );
}
