import { expect, test } from 'vitest';
import { checkTerritoryParent, withDescendants } from './territories.ts';

const all = [
  { id: 'north', parentId: null },
  { id: 'city', parentId: 'north' },
  { id: 'harbour', parentId: 'city' },
  { id: 'south', parentId: null },
];

test('a territory includes all below it, each once', () => {
  expect(withDescendants(all, ['north', 'city'])).toEqual(['north', 'city', 'harbour']);
});

test('a territory can move anywhere but into itself', () => {
  const move = (parentId) => () => checkTerritoryParent(all, { id: 'north', parentId });

  expect(move('south')).not.toThrow();
  expect(move('north')).toThrow('part of itself');
  expect(move('harbour')).toThrow('part of itself');
});
