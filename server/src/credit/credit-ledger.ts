import {
  creditIdOf,
  derivedId,
  openAmount,
  subtractMoney,
  type CreditUse,
  type Invoice,
  type PaymentReversal,
  type Return,
} from '@shelfround/domain';
import type { EntityManager } from 'typeorm';
import { addToPaid, lockInvoice } from '../invoices/paid.ts';
import { CreditUseEntity } from './credit-use.entity.ts';

// Whoever needs both locks takes the customer's credit first, then the invoice.

/** Gives the unused credit after the addition, and holds its lock. */
export async function addCredit(
  manager: EntityManager,
  customerId: string,
  amount: number,
): Promise<number> {
  const [credit] = await manager.query<[{ amount: string }]>(
    `INSERT INTO credit (id, "customerId", amount, "updatedAt") VALUES ($1, $2, $3, now())
     ON CONFLICT (id) DO UPDATE SET amount = credit.amount + $3, "updatedAt" = now()
     RETURNING amount`,
    [creditIdOf(customerId), customerId, amount],
  );
  return Number(credit.amount);
}

export function lockCredit(manager: EntityManager, customerId: string): Promise<number> {
  return addCredit(manager, customerId, 0);
}

async function subtractCredit(
  manager: EntityManager,
  customerId: string,
  amount: number,
): Promise<void> {
  await manager.query('UPDATE credit SET amount = amount - $2 WHERE id = $1', [
    creditIdOf(customerId),
    amount,
  ]);
}

/** Moves locked credit onto a locked invoice, or back off it if the amount is below 0. */
export async function moveCredit(
  manager: EntityManager,
  invoice: Invoice,
  amount: number,
): Promise<void> {
  await subtractCredit(manager, invoice.customerId, amount);
  await addToPaid(manager, invoice, amount);
}

/** A use that another document causes. */
async function recordUse(
  manager: EntityManager,
  invoice: Invoice,
  { id: causeId, amount, userId }: Pick<CreditUse, 'id' | 'amount' | 'userId'>,
): Promise<void> {
  if (amount === 0) return;
  const now = new Date().toISOString();
  await moveCredit(manager, invoice, amount);
  await manager.insert(CreditUseEntity, {
    id: derivedId('creditUse', causeId, invoice.id),
    customerId: invoice.customerId,
    invoiceId: invoice.id,
    amount,
    userId,
    usedAt: now,
    updatedAt: now,
  });
}

/** An approved return becomes credit, used on its own invoice first. */
export async function creditReturn(
  manager: EntityManager,
  { id, customerId, invoiceId, amount }: Return,
  approverId: string,
): Promise<void> {
  await addCredit(manager, customerId, amount);
  if (!invoiceId) return;
  const invoice = await lockInvoice(manager, invoiceId);
  const used = Math.min(amount, openAmount(invoice));
  await recordUse(manager, invoice, { id, amount: used, userId: approverId });
}

/** Where the credit has been spent, the invoices that it paid last are opened again. */
export async function takeCreditBack(
  manager: EntityManager,
  { id, customerId, amount, userId }: PaymentReversal,
): Promise<void> {
  let lacking = subtractMoney(amount, await lockCredit(manager, customerId));
  const uses = await manager.query<{ invoiceId: string; used: string }[]>(
    `SELECT "invoiceId", sum(amount) AS used FROM credit_use WHERE "customerId" = $1
     GROUP BY "invoiceId" ORDER BY max("usedAt") DESC`,
    [customerId],
  );
  for (const { invoiceId, used } of uses) {
    if (lacking <= 0) break;
    const share = Math.min(lacking, Number(used));
    await recordUse(manager, await lockInvoice(manager, invoiceId), { id, amount: -share, userId });
    lacking = subtractMoney(lacking, share);
  }
  await subtractCredit(manager, customerId, amount);
}
