import { useNavigation } from '@react-navigation/native';
import type { Company } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/context/device';
import { useNotices } from '@/context/notices';
import { useProfile, useSession } from '@/context/session';
import { describeError } from '@/services/core/errors';
import { makeReceiptPdf, printReceipt, type Fallback } from '@/services/receipts/issue';
import type { Receipt } from '@/services/receipts/receipt';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Stack';
import { Banner } from '../ui/Banner';

type Props = {
  describe(company: Company): Receipt;
  /** The document was just made, so there is also a way back. */
  isNew?: boolean;
};

/** A screen's footer that prints its receipt or shares it as a PDF. */
export function ReceiptActions({ describe, isNew }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const { store } = useSession();
  const { company } = useProfile();
  const { notify } = useNotices();
  const [fallback, setFallback] = useState<Fallback | null>(null);

  async function print(): Promise<void> {
    const result = await printReceipt(store, device, describe(company));
    setFallback(result);
    if (!result) notify(t('receipts.printed'));
  }

  async function share(): Promise<void> {
    await device.share(fallback?.pdf ?? (await makeReceiptPdf(store, device, describe(company))));
    setFallback(null);
  }

  return (
    <>
      {fallback && (
        <Banner
          tone="warning"
          icon="picture-as-pdf"
          message={t('receipts.savedAsPdf', { cause: describeError(fallback.cause) })}
          action={{ label: t('receipts.share'), onPress: share }}
        />
      )}
      <Row gap="md">
        <IconButton kind="secondary" icon="share" label={t('receipts.sharePdf')} onPress={share} />
        <Button
          flex={1}
          kind={isNew ? 'secondary' : 'primary'}
          icon="print"
          label={t('receipts.print')}
          onPress={print}
        />
        {isNew && <Button flex={1} label={t('common.done')} onPress={() => navigation.goBack()} />}
      </Row>
    </>
  );
}
