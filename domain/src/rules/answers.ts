import Big from 'big.js';
import type { Answer, Question } from '../models/monitoring.ts';
import { parseTypedNumber } from './numbers.ts';
import { Refusal } from './refusal.ts';

const LARGEST_NUMBER = 999_999_999_999;

/** What an answer is about. */
export type AnswerTopic = Pick<Answer, 'questionId' | 'productId' | 'category'>;

/** Names a topic within a visit. A category's total is measured once, whichever question needs it. */
export function topicKey({ questionId, productId, category }: AnswerTopic): string {
  return category === null ? `${questionId} ${productId ?? ''}` : `total ${category.toLowerCase()}`;
}

export function isAnswered({ value, photoIds }: Pick<Answer, 'value' | 'photoIds'>): boolean {
  return value !== '' || photoIds.length > 0;
}

function invalid(message: string): Refusal {
  return new Refusal('invalid_answer', message);
}

/** A value in its one stored spelling. Refuses one that does not answer the question. */
export function storedValue(
  { type, options }: Question,
  { value, category }: Pick<Answer, 'value' | 'category'>,
): string {
  if (!value.trim() || type === 'photo') return value.trim();
  if (type === 'choice') {
    const option = options?.includes(value)
      ? value
      : options?.find((one) => one.toLowerCase() === value.toLowerCase());
    if (!option) throw invalid('Choose one of the options');
    return option;
  }
  if (type === 'bool') {
    if (/^(true|yes|1)$/i.test(value)) return 'true';
    if (/^(false|no|0)$/i.test(value)) return 'false';
    throw invalid('Answer yes or no');
  }
  const number = parseTypedNumber(value);
  if (Number.isNaN(number)) throw invalid('Enter a number, such as 12.5');
  if (Math.abs(number) > LARGEST_NUMBER) throw invalid('This number is too large');
  if (category !== null && number <= 0) throw invalid('Enter more than 0');
  if (type === 'share_of_shelf' && number < 0) throw invalid('Enter 0 or more');
  return new Big(number).toFixed();
}

/** Exact, so that 0.1 and 0.2 fit on a shelf of 0.3. */
export function sumLengths(lengths: readonly number[]): number {
  return lengths.reduce((sum, length) => sum.plus(length), new Big(0)).toNumber();
}

/** In percent. Null until the category has been measured. */
export function shareOfShelf(cm: number, totalCm: number): number | null {
  return totalCm > 0 ? (cm * 100) / totalCm : null;
}

/** A share question that is not per product measures a category of its own. */
export function shelfCategory(
  question: Question,
  product: { category: string } | undefined,
): string {
  return question.perProduct ? (product?.category ?? '') : question.label;
}
