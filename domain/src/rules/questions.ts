import type { Question } from '../models/monitoring.ts';

export function activeQuestions({ questions }: { questions: readonly Question[] }): Question[] {
  return questions.filter(({ retired }) => !retired);
}

export function isAvailabilityQuestion({ type, perProduct, availability }: Question): boolean {
  return type === 'bool' && perProduct && availability;
}

function meaningOf({ label, type, options, perProduct }: Question): string {
  return JSON.stringify([label, type, options ?? [], perProduct]);
}

/** Those of `after` that ask something else than they did under the same id. */
export function rewordedQuestions(
  before: readonly Question[],
  after: readonly Question[],
): Question[] {
  const meanings = new Map(before.map((question) => [question.id, meaningOf(question)]));
  return after.filter((one) => meanings.has(one.id) && meanings.get(one.id) !== meaningOf(one));
}

/** A question that was left out is retired, not dropped: a phone may hold unsent answers to it. */
export function withRetired(before: readonly Question[], after: readonly Question[]): Question[] {
  const kept = new Set(after.map(({ id }) => id));
  const leftOut = before.filter(({ id }) => !kept.has(id));
  return [...after, ...leftOut.map((question) => ({ ...question, retired: true }))];
}

/** The questions after an edit. A reworded one is retired, and a new one takes its place. */
export function reviseQuestions(
  before: readonly Question[],
  edited: readonly Question[],
  newId: () => string,
): Question[] {
  const reworded = rewordedQuestions(before, edited);
  const after = edited.map((one) => (reworded.includes(one) ? { ...one, id: newId() } : one));
  return withRetired(before, after);
}
