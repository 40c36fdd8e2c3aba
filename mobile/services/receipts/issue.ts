import { derivedId, Refusal } from '@shelfround/domain';
import { t } from '@/locales';
import { getPairings } from '../bluetooth/pairings';
import { sendToPrinter } from '../bluetooth/printer';
import { stateValue, type StateValue } from '../core/localState';
import { findRecord } from '../core/outbox/records';
import type { Store } from '../core/store';
import type { Device } from '../device';
import { attachFile } from '../entities/attachments';
import { getCompany } from '../entities/settings';
import { attachmentType } from '../tables/attachments';
import { encodeEscPos } from './escPos';
import { encodeHtml } from './html';
import { pageOf, type Page, type Receipt } from './receipt';

type Printing = Pick<Device, 'bluetooth' | 'makePdf' | 'preferences'>;

export type Pdf = { uri: string; name: string; mime: string };

/** Why a receipt was not printed, and the PDF that stands in for it. */
export type Fallback = { cause: Refusal; pdf: Pdf };

function wasIssued({ title, number }: Receipt): StateValue<boolean> {
  return stateValue(`issued ${title} ${number}`, false);
}

/** Only the installation that numbered a receipt issues its original, and only once. */
async function issue<T>(
  store: Store,
  receipt: Receipt,
  send: (page: Page) => Promise<T>,
): Promise<T> {
  const { number } = receipt;
  const isCopy = Boolean(
    number && (!number.startsWith(`${store.prefix}-`) || (await wasIssued(receipt).get(store.db))),
  );
  const result = await send(pageOf(receipt, await getCompany(store), isCopy));
  if (number) await store.transaction(({ db }) => wasIssued(receipt).set(db, true));
  return result;
}

async function pdfOf({ makePdf }: Printing, { title, number }: Receipt, page: Page): Promise<Pdf> {
  const name = `${[title, number].filter(Boolean).join(' ')}.pdf`;
  return { uri: await makePdf(encodeHtml(page)), name, mime: 'application/pdf' };
}

async function attachOnce(
  store: Store,
  { owner }: Receipt,
  { uri, name, mime }: Pdf,
): Promise<void> {
  if (!owner) return;
  const id = derivedId('receipt', owner.id, store.prefix, name);
  if (await findRecord(store, attachmentType, id)) return;
  await attachFile(
    store,
    { ...owner, label: name },
    { id, name, mime, bytes: await store.files.readUri(uri) },
  );
}

export async function printPage({ bluetooth, preferences }: Printing, page: Page): Promise<void> {
  const { printer, paperWidth } = await getPairings(preferences);
  if (!printer) throw new Refusal('no_printer', t('receipts.noPrinter'));
  await sendToPrinter(bluetooth, printer, encodeEscPos(page, paperWidth));
}

/** Gives null once it is printed. Otherwise its PDF is attached to its owner. */
export function printReceipt(
  store: Store,
  device: Printing,
  receipt: Receipt,
): Promise<Fallback | null> {
  return issue(store, receipt, async (page) => {
    try {
      await printPage(device, page);
      return null;
    } catch (cause) {
      if (!(cause instanceof Refusal)) throw cause;
      const pdf = await pdfOf(device, receipt, page);
      await attachOnce(store, receipt, pdf);
      return { cause, pdf };
    }
  });
}

export function makeReceiptPdf(store: Store, device: Printing, receipt: Receipt): Promise<Pdf> {
  return issue(store, receipt, (page) => pdfOf(device, receipt, page));
}
