import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProductScanning } from '@/hooks/scanning/useProductScanner';
import type { ButtonKind } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { BarcodeScanner } from '../camera/BarcodeScanner';
import { Item } from '../data/Item';
import { Sheet } from '../dialogs/Sheet';
import { Panel } from '../layout/Panel';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import { KeyboardScanner } from './KeyboardScanner';

type Props = { scanner: ProductScanning };

/** Wraps a screen that scans products. */
export function ProductScanner({ scanner, children }: Props & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { isCameraOpen, outcome, shared, onCode } = scanner;
  const choice = shared && (
    <>
      <Text color="muted">{t('scanning.shared', { code: shared.code })}</Text>
      <Panel>
        {shared.products.map((product) => (
          <Item
            key={product.id}
            title={product.name}
            subtitle={`${product.sku} · ${product.unit}`}
            onPress={() => scanner.choose(product)}
          />
        ))}
      </Panel>
    </>
  );
  return (
    <>
      <KeyboardScanner isPaused={isCameraOpen || Boolean(shared)} onCode={onCode}>
        {children}
      </KeyboardScanner>
      {isCameraOpen && (
        <BarcodeScanner onScan={onCode} onClose={() => scanner.setCameraOpen(false)}>
          {choice ?? (outcome ? <Banner tone="success" message={outcome} /> : null)}
        </BarcodeScanner>
      )}
      {!isCameraOpen && choice && (
        <Sheet title={t('scanning.which')} onClose={() => void scanner.choose(null)}>
          {choice}
        </Sheet>
      )}
    </>
  );
}

export function ScanButton({
  scanner,
  kind = 'secondary',
}: Props & { kind?: ButtonKind }): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="qr-code-scanner"
      kind={kind}
      label={t('scanning.scan')}
      onPress={() => scanner.setCameraOpen(true)}
    />
  );
}
