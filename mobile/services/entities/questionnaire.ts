import {
  activeQuestions,
  groupBy,
  shelfCategory,
  topicKey,
  type AnswerTopic,
  type Monitoring,
  type Question,
} from '@shelfround/domain';
import type { ListedProduct } from './assortments';

/** One place for an answer. */
export type Cell = {
  key: string;
  topic: AnswerTopic;
  question: Question;
  product?: ListedProduct;
  /** For a length of shelf: the key of its category's total. */
  totalKey?: string;
};

/** A category's total length, and the lengths that are part of it. */
export type Shelf = { total: Cell; parts: Cell[] };

/** One card of the list. */
export type CellGroup = { id: string; cells: Cell[] } & (
  | { kind: 'general' }
  | { kind: 'category'; name: string; products: ListedProduct[] }
  | { kind: 'product'; product: ListedProduct }
);

export type Questionnaire = { groups: CellGroup[]; cells: Cell[]; shelves: Map<string, Shelf> };

/** Lays a monitoring out for one store: its general questions, then its products by category. */
export function layOut(
  monitoring: Monitoring,
  storeProducts: readonly ListedProduct[],
): Questionnaire {
  const shelves = new Map<string, Shelf>();

  function cellFor(question: Question, product?: ListedProduct): Cell {
    const topic = { questionId: question.id, productId: product?.id ?? null, category: null };
    const cell: Cell = { key: topicKey(topic), topic, question, product };
    if (question.type !== 'share_of_shelf') return cell;

    const whole = { ...topic, productId: null, category: shelfCategory(question, product) };
    const key = (cell.totalKey = topicKey(whole));
    const shelf = shelves.get(key) ?? { total: { key, topic: whole, question }, parts: [] };
    shelf.parts.push(cell);
    shelves.set(key, shelf);
    return cell;
  }

  function totalsFor(cells: Cell[] = []): Cell[] {
    return [...new Set(cells.flatMap(({ totalKey }) => shelves.get(totalKey ?? '')?.total ?? []))];
  }

  const questions = activeQuestions(monitoring);
  const groups = questions
    .filter(({ perProduct }) => !perProduct)
    .map((question): CellGroup => {
      const cell = cellFor(question);
      return { kind: 'general', id: question.id, cells: [cell, ...totalsFor([cell])] };
    });

  const asked = questions.filter(({ perProduct }) => perProduct);
  const wanted = monitoring.categories.map((category) => category.toLowerCase());
  const byCategory = groupBy(asked.length > 0 ? storeProducts : [], ({ category }) =>
    category.toLowerCase(),
  );
  for (const [id, products] of [...byCategory].sort(([a], [b]) => (a < b ? -1 : 1))) {
    if (wanted.length > 0 && !wanted.includes(id)) continue;
    const rows = products.map((product): CellGroup => {
      const cells = asked.map((question) => cellFor(question, product));
      return { kind: 'product', id: product.id, product, cells };
    });
    const [name, cells] = [products[0]?.category ?? '', totalsFor(rows[0]?.cells)];
    if (name || cells.length > 0)
      groups.push({ kind: 'category', id: `category ${id}`, name, products, cells });
    rows.forEach((row) => groups.push(row));
  }
  return { groups, shelves, cells: groups.flatMap(({ cells }) => cells) };
}
