import { expect, test } from 'vitest';
import { scoreStore } from './perfectStore.ts';

const products = [
  ...['a', 'b', 'c', 'd'].map((id) => ({ id, category: 'Drinks', status: 'mandatory' })),
  { id: 'old', category: 'Drinks', status: 'delisted' },
];
const questions = [
  { id: 'here', type: 'bool', perProduct: true, availability: true },
  { id: 'space', type: 'share_of_shelf', perProduct: true, goal: 20 },
];
const score = (found) =>
  scoreStore({ products, questions, answers: [], checks: [], locations: [], assets: [], ...found });
const answer = (questionId, productId, value, category = null) => ({
  questionId,
  productId,
  value,
  category,
});

test('with nothing to judge there is no score', () => {
  expect(
    score({
      checks: [{ planogramId: 'p', score: 5, finished: false }],
      answers: [answer('space', 'a', '30')],
    }),
  ).toBeNull();
});

test('a mandatory product that was not looked for counts as missing', () => {
  expect(score({ answers: [answer('here', 'a', 'true')] }).score).toBe(25);
});

test('beating the share goal earns no more than meeting it, and a delisted product costs nothing', () => {
  const answers = [answer('space', 'a', '90'), answer('space', null, '100', 'drinks')];
  expect(score({ answers, locations: [{ productId: 'old', place: 'absent' }] })).toEqual({
    score: 100,
    parts: [{ part: 'share', met: 1 }],
    fixes: [],
  });
});

test('the three fixes come best first, and each is worth what it says', () => {
  const found = (isHere) => ({
    answers: ['a', 'b', 'c', 'd'].map((id) => answer('here', id, String(id !== 'd' || isHere))),
    checks: [{ planogramId: 'bay', score: 20, finished: true }],
    locations: ['cooler', 'cooler', 'back_room'].map((place, at) => ({
      productId: 'abc'[at],
      place,
    })),
    assets: [{ assetId: 'cooler', condition: 'damaged', finding: 'expected' }],
  });
  const before = score(found(false));
  expect(before.fixes.map(({ subject }) => subject)).toEqual(['bay', 'd', 'cooler']);
  expect(score(found(true)).score - before.score).toBeCloseTo(before.fixes[1].points, 1);
});
