import { expect, test } from 'vitest';
import { foldText, searchWords } from './search.ts';

test.each([
  ['Pâté', 'PATE'],
  ['Straße', 'strasse'],
  ['Casey’s', "casey's"],
  ['ŁÓDŹ', 'lodz'],
  ['İSTANBUL Çarşı', 'istanbul carsi'],
  ['ΚΑΦΕΣ', 'καφές'],
  ['ＡＢＣ１', 'abc1'],
])('"%s" is found by "%s"', (stored, typed) => {
  expect(foldText(stored)).toBe(foldText(typed));
});

test('a query is its words, whatever the spacing', () => {
  expect(searchWords('  Café \t 100% ')).toEqual(['cafe', '100%']);
  expect(searchWords(' ')).toEqual([]);
});
