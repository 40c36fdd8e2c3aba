import { linesTotal, sumByProduct, type Company, type DayReview } from '@shelfround/domain';
import { t } from '@/locales';
import type { DayCloseSummary } from '../entities/dayCloses';
import type { DeliveryDetail } from '../entities/deliveries';
import { linesSection, partiesSection } from './documents';
import { receiptFormat, type Receipt } from './receipt';

export function deliveryNote(company: Company, delivery: DeliveryDetail): Receipt {
  const { id, orderNumber, invoiceNumber, signerName, reason, delivered } = delivery;
  return {
    title: t('deliveries.note'),
    number: invoiceNumber ?? `${orderNumber ?? id.slice(0, 8).toUpperCase()}-D`,
    owner: { type: 'delivery', id },
    sections: [
      [
        ...partiesSection(
          company,
          delivery.customerName,
          delivery.deliveredAt ?? delivery.updatedAt,
          delivery.driverName,
        ),
        orderNumber && { text: t('orders.numbered', { number: orderNumber }) },
      ],
      linesSection(company, delivered),
      [receiptFormat(company).total(linesTotal(delivered, company.digits))],
      [
        reason && { text: `${t('deliveries.statuses.partial')}: ${reason}` },
        signerName && { text: `${t('deliveries.signer')}: ${signerName}` },
      ],
    ],
  };
}

export function dayCloseSummary(
  company: Company,
  close: DayCloseSummary,
  review: DayReview,
  nameOf: (productId: string) => string,
): Receipt {
  const { money, moment } = receiptFormat(company);
  const counted = sumByProduct(close.vanCount);
  const total = close.documents.length;

  function sums(kind: 'cash' | 'cheques', received: number | null): Receipt['sections'][number] {
    return [
      { text: t(`dayClose.${kind}`), strong: true },
      { text: t('dayClose.collected'), value: money(review[kind]) },
      { text: t('dayClose.declared'), value: money(close[kind]) },
      received !== null && { text: t('dayClose.handedIn'), value: money(received) },
    ];
  }

  return {
    title: t('dayClose.one'),
    owner: { type: 'dayClose', id: close.id },
    sections: [
      [{ text: close.userName, strong: true }, { text: moment(close.closedAt) }],
      [
        { text: t('dayClose.received', { received: total - review.problems.length, total }) },
        ...review.problems.map(({ entity, number, state }) => ({
          text: `${t(`entities.${entity}`)} ${number}`,
          value: t(`dayClose.states.${state}`),
        })),
      ],
      sums('cash', close.cashReceived),
      sums('cheques', close.chequesReceived),
      review.van.flatMap(({ productId, expected }) => [
        { text: nameOf(productId), strong: true },
        { text: t('dayClose.expected'), value: String(expected) },
        counted.has(productId) && {
          text: t('dayClose.counted'),
          value: String(counted.get(productId)),
        },
      ]),
      [
        review.unsaleable.length > 0 && { text: t('dayClose.unsaleable'), strong: true },
        ...review.unsaleable.map(({ productId, qty }) => ({
          text: nameOf(productId),
          value: String(qty),
        })),
      ],
      [
        close.checkerName && { text: t('dayClose.checkedBy'), value: close.checkerName },
        close.reason && { text: close.reason },
      ],
    ],
  };
}
