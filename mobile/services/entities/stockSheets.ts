import {
  checkMove,
  deltaAt,
  makeMove,
  Refusal,
  type Quantity,
  type StockMove,
} from '@shelfround/domain';
import { stateValue, type StateValue } from '../core/localState';
import { createRecord } from '../core/outbox/records';
import { currentPlace } from '../core/position';
import type { Store } from '../core/store';
import { stockMoveType } from '../tables/stock';
import { withProducts } from './products';
import { requireStock } from './stock';

export const SHEET_KINDS = ['receipt', 'count', 'transfer', 'writeOff'] as const;
export type SheetKind = (typeof SHEET_KINDS)[number];

/** `at` and `book` are the time and the level when the figure was entered: a long count stays true while loading goes on. */
export type SheetLine = Quantity & { at: string; book: number };

/** Stock work being entered. It stays on this phone, over restarts, until it is posted. */
export type StockSheet = { kind: SheetKind; locationId: string; lines: SheetLine[] };

type SheetKey = Omit<StockSheet, 'lines'>;
type NewMove = Pick<StockMove, 'productId' | 'qty' | 'type'> & Partial<StockMove>;

function savedLines({ kind, locationId }: SheetKey): StateValue<SheetLine[]> {
  return stateValue<SheetLine[]>(`stock sheet ${kind} ${locationId}`, []);
}

export async function getSheet({ db }: Store, key: SheetKey): Promise<StockSheet> {
  return { ...key, lines: await savedLines(key).get(db) };
}

export function saveSheet(store: Store, sheet: StockSheet): Promise<void> {
  return store.transaction(({ db }) => savedLines(sheet).set(db, sheet.lines));
}

async function recordMoves(tx: Store, moves: NewMove[]): Promise<void> {
  for (const { product, ...fields } of await withProducts(tx, moves)) {
    const move = makeMove({
      ...currentPlace(),
      id: tx.newId(),
      userId: tx.userId,
      movedAt: tx.clock.now(),
      ...fields,
    });
    checkMove(move);
    await createRecord(tx, stockMoveType, move, {
      label: `${move.counted ?? move.qty} × ${product?.name}`,
    });
  }
}

/** A van's load or unload, or a transfer between warehouses or vans. */
export function transferStock(
  store: Store,
  from: string,
  to: string | null,
  lines: readonly Quantity[],
): Promise<void> {
  return store.transaction(async (tx) => {
    await requireStock(tx, from, lines);
    await recordMoves(
      tx,
      lines.map(({ productId, qty }) => ({ type: 'load', productId, qty, from, to })),
    );
  });
}

/** Turns the saved sheet into moves. It is used up in the same transaction, so it can go only once. */
export function postSheet(
  store: Store,
  key: SheetKey,
  { reason = '', to = null }: { reason?: string; to?: string | null } = {},
): Promise<void> {
  return store.transaction(async (tx) => {
    const { kind, locationId, lines } = await getSheet(tx, key);
    await saveSheet(tx, { ...key, lines: [] });
    if (kind === 'transfer') return transferStock(tx, locationId, to, lines);
    if (kind === 'count') {
      return recordMoves(
        tx,
        lines.map(({ productId, qty, book, at }) => ({
          ...deltaAt(locationId, qty - book),
          type: 'count',
          productId,
          counted: qty,
          movedAt: at,
        })),
      );
    }

    if (!reason.trim()) throw new Refusal('reason_needed', 'Give a reason.');
    if (kind === 'writeOff') await requireStock(tx, locationId, lines);
    const sign = kind === 'receipt' ? 1 : -1;
    await recordMoves(
      tx,
      lines.map(({ productId, qty }) => ({
        ...deltaAt(locationId, sign * qty),
        type: 'adjust',
        productId,
        reason,
      })),
    );
  });
}
