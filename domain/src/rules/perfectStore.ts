import type { AssortmentStatus } from '../models/assortment.ts';
import { isOnShopFloor, type LocationAudit } from '../models/locationAudit.ts';
import type { Answer, Question } from '../models/monitoring.ts';
import type { PlanogramCheck } from '../models/planogram.ts';
import type { AssetAudit } from '../models/tradeAsset.ts';
import { shareOfShelf, shelfCategory, sumLengths, topicKey, type AnswerTopic } from './answers.ts';
import { groupBy } from './collections.ts';
import { isAvailabilityQuestion } from './questions.ts';

const WEIGHTS = { availability: 40, planogram: 25, share: 20, placement: 10, assets: 5 };
export type ScorePart = keyof typeof WEIGHTS;

/** What one visit found. */
export type StoreFindings = {
  /** The products that the store is asked about. */
  products: readonly { id: string; category: string; status: AssortmentStatus | null }[];
  questions: readonly Question[];
  /** Oldest first. */
  answers: readonly (AnswerTopic & Pick<Answer, 'value'>)[];
  checks: readonly Pick<PlanogramCheck, 'planogramId' | 'score' | 'finished'>[];
  locations: readonly Pick<LocationAudit, 'productId' | 'place'>[];
  assets: readonly Pick<AssetAudit, 'assetId' | 'condition' | 'finding'>[];
};

/** One thing that a part looks at: a product, planogram or asset by id, or a category by name. */
type Mark = { subject: string; /** From 0 to 1. */ met: number };

export type StoreFix = { part: ScorePart; subject: string; points: number };

export type StoreScore = {
  /** From 0 to 100, to one decimal. */
  score: number;
  parts: { part: ScorePart; met: number }[];
  /** The three that would add the most points. */
  fixes: StoreFix[];
};

/** Whether each product that was looked for was there. */
function sightings({ questions, answers, locations }: StoreFindings): Map<string, boolean> {
  const asking = new Set(questions.filter(isAvailabilityQuestion).map(({ id }) => id));
  const seen = new Map(locations.map(({ productId, place }) => [productId, isOnShopFloor(place)]));
  for (const { questionId, productId, value } of answers) {
    if (productId && value && asking.has(questionId)) seen.set(productId, value === 'true');
  }
  return seen;
}

/** The ids of the mandatory products that were looked for and not found. */
export function productsFoundMissing(findings: StoreFindings): string[] {
  const seen = sightings(findings);
  return findings.products
    .filter(({ id, status }) => status === 'mandatory' && seen.get(id) === false)
    .map(({ id }) => id);
}

/** Once any mandatory product has been looked for, one that was not found counts as missing. */
function availability(findings: StoreFindings): Mark[] {
  const seen = sightings(findings);
  const mandatory = findings.products.filter(({ status }) => status === 'mandatory');
  if (!mandatory.some(({ id }) => seen.has(id))) return [];
  return mandatory.map(({ id }) => ({ subject: id, met: seen.get(id) ? 1 : 0 }));
}

function share({ products, questions, answers }: StoreFindings): Mark[] {
  const given = answers.filter(({ value }) => value);
  const lengths = new Map(given.map((answer) => [topicKey(answer), Number(answer.value)]));
  const productsById = new Map(products.map((product) => [product.id, product]));
  return questions.flatMap((question) => {
    const { id: questionId, type, goal } = question;
    if (type !== 'share_of_shelf' || !goal) return [];
    const measured = given
      .filter((answer) => answer.questionId === questionId && answer.category === null)
      .map(({ productId, value }) => ({
        category: shelfCategory(question, productsById.get(productId ?? '')),
        cm: Number(value),
      }));
    const shelves = groupBy(measured, ({ category }) =>
      topicKey({ questionId, productId: null, category }),
    );
    return [...shelves].flatMap(([key, own]) => {
      const percent = shareOfShelf(sumLengths(own.map(({ cm }) => cm)), lengths.get(key) ?? 0);
      const subject = own[0]?.category ?? '';
      return percent === null ? [] : [{ subject, met: Math.min(1, percent / goal) }];
    });
  });
}

function placement({ products, locations }: StoreFindings): Mark[] {
  const delisted = new Set(products.filter((one) => one.status === 'delisted').map(({ id }) => id));
  return locations
    .filter(({ productId }) => !delisted.has(productId))
    .map(({ productId, place }) => ({ subject: productId, met: isOnShopFloor(place) ? 1 : 0 }));
}

function planogram({ checks }: StoreFindings): Mark[] {
  return checks
    .filter(({ finished }) => finished)
    .map(({ planogramId, score }) => ({ subject: planogramId, met: score / 100 }));
}

function assets(findings: StoreFindings): Mark[] {
  return findings.assets
    .filter(({ finding }) => finding === 'expected')
    .map(({ assetId, condition }) => ({ subject: assetId ?? '', met: condition === 'ok' ? 1 : 0 }));
}

const MARKERS = { availability, planogram, share, placement, assets };

/** A part with nothing to judge drops out, and the rest share its weight. Null if all do. */
export function scoreStore(findings: StoreFindings): StoreScore | null {
  const judged = (Object.keys(WEIGHTS) as ScorePart[])
    .map((part) => ({ part, marks: MARKERS[part](findings) }))
    .filter(({ marks }) => marks.length > 0);
  if (judged.length === 0) return null;

  const scale = 100 / judged.reduce((sum, { part }) => sum + WEIGHTS[part], 0);
  const parts = judged.map(({ part, marks }) => ({
    part,
    met: marks.reduce((sum, { met }) => sum + met, 0) / marks.length,
  }));
  const fixes = judged.flatMap(({ part, marks }) =>
    marks
      .filter(({ met }) => met < 1)
      .map(({ subject, met }) => ({
        part,
        subject,
        points: ((1 - met) * WEIGHTS[part] * scale) / marks.length,
      })),
  );
  const score = parts.reduce((sum, { part, met }) => sum + met * WEIGHTS[part] * scale, 0);
  return {
    score: Math.round(score * 10) / 10,
    parts,
    fixes: fixes.sort((a, b) => b.points - a.points).slice(0, 3),
  };
}
