import { Refusal, type Product } from '@shelfround/domain';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { findProductsByBarcode } from '@/services/entities/barcodes';
import { useBluetoothScanner } from '../bluetooth/useBluetoothScanner';

/** Text that it gives is shown under the camera, which then stays open. It may throw a refusal. */
type OnProduct = (product: Product) => string | void | Promise<string | void>;

type SharedCode = { code: string; products: Product[] };

export type ProductScanning = {
  isCameraOpen: boolean;
  setCameraOpen(isOpen: boolean): void;
  outcome: string | undefined;
  /** The scan that waits for the user to say which product was meant. */
  shared: SharedCode | undefined;
  choose(product: Product | null): Promise<void>;
  onCode(code: string): void;
};

/** Turns codes from the camera and from both kinds of scanner into products. Hand it to `ProductScanner`. */
export function useProductScanner(onProduct: OnProduct): ProductScanning {
  const { t } = useTranslation();
  const { store } = useSession();
  const { notifyError } = useNotices();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [outcome, setOutcome] = useState<string>();
  const [waiting, setWaiting] = useState<SharedCode[]>([]);

  async function take(product: Product): Promise<void> {
    const text = (await onProduct(product)) ?? undefined;
    setOutcome(text);
    if (!text) setIsCameraOpen(false);
  }

  async function lookUp(code: string): Promise<void> {
    const products = await findProductsByBarcode(store, code);
    const [product, another] = products;
    setOutcome(undefined);
    if (!product) throw new Refusal('unknown_barcode', t('scanning.unknown', { code }));
    if (another) setWaiting((all) => [...all, { code, products }]);
    else await take(product);
  }

  // Every text field on the screen redraws when `onCode` changes, so it never does.
  const latest = useRef(lookUp);
  useLayoutEffect(() => void (latest.current = lookUp));
  const onCode = useCallback(
    (code: string) => void latest.current(code).catch(notifyError),
    [notifyError],
  );
  useBluetoothScanner(onCode);

  return {
    isCameraOpen,
    setCameraOpen(isOpen) {
      setOutcome(undefined);
      setIsCameraOpen(isOpen);
    },
    outcome,
    shared: waiting[0],
    async choose(product) {
      setWaiting((all) => all.slice(1));
      if (product) await take(product);
    },
    onCode,
  };
}
