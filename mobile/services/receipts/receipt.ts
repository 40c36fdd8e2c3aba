import type { Company } from '@shelfround/domain';
import dayjs from 'dayjs';
import { t } from '@/locales';
import type { Owner } from '../entities/attachments';

/** Text at the left, and perhaps a figure at the right. */
export type ReceiptLine = { text: string; value?: string; strong?: boolean };

/** Anything that is printed, described once for paper and PDF. */
export type Receipt = {
  title: string;
  /** A numbered receipt says COPY from its second issue on. */
  number?: string | null;
  /** A rule is drawn between sections. False and empty entries are left out. */
  sections: readonly (readonly (ReceiptLine | false | null | undefined | '')[])[];
  /** The record that keeps its PDF when it cannot be printed. */
  owner?: Pick<Owner, 'type' | 'id'>;
};

/** A receipt with its heading and footer, ready to be drawn. */
export type Page = { heading: string[]; sections: ReceiptLine[][]; footer: string };

export function pageOf(
  { title, number, sections }: Receipt,
  company: Company,
  isCopy: boolean,
): Page {
  return {
    heading: [company.companyName, title, number ?? '', isCopy ? t('receipts.copy') : ''].filter(
      Boolean,
    ),
    sections: sections
      .map((lines) => lines.filter((line): line is ReceiptLine => Boolean(line)))
      .filter((lines) => lines.length > 0),
    footer: company.receiptFooter,
  };
}

export type ReceiptFormat = {
  money(amount: number): string;
  moment(instant: string): string;
  date(when: string): string;
  /** A strong line that names the currency. */
  total(amount: number, label?: string): ReceiptLine;
};

/** Printers know few currency signs and no other scripts' digits, so receipts use neither. */
export function receiptFormat({ currency, digits }: Company): ReceiptFormat {
  const [language = 'en'] = new Intl.NumberFormat().resolvedOptions().locale.split('-u-');
  const format = new Intl.NumberFormat(`${language}-u-nu-latn`, {
    minimumFractionDigits: digits,
    maximumFractionDigits: 4,
  });
  const money = (amount: number): string =>
    `${amount < 0 ? '-' : ''}${format.format(Math.abs(amount))}`;
  return {
    money,
    moment: (instant) => dayjs(instant).format('YYYY-MM-DD HH:mm'),
    date: (when) => dayjs(when).format('YYYY-MM-DD'),
    total: (amount, label = t('orders.total')) => ({
      text: `${label} ${currency}`.trim(),
      value: money(amount),
      strong: true,
    }),
  };
}
