import { expect, test } from 'vitest';
import { KeyBurst } from './KeyBurst';

/** Types keys after what the field holds, and presses Enter. */
function type(burst, held, keys, { from = 0, msPerKey = 20, shown = held } = {}) {
  [...keys].forEach((_, at) =>
    burst.change(shown, held + keys.slice(0, at + 1), from + at * msPerKey),
  );
  return burst.enter(from + keys.length * msPerKey);
}

test('two codes in a row are two scans, even if the field was not cleared between them', () => {
  const burst = new KeyBurst();
  expect(type(burst, '', '59001270')).toEqual({ code: '59001270', before: '' });
  expect(type(burst, '59001270', '036602301467', { from: 180, shown: '' })).toEqual({
    code: '036602301467',
    before: '',
  });
});

test('a quantity typed by hand is no part of the code that follows it', () => {
  const burst = new KeyBurst();
  burst.change('', '12', 0);
  expect(type(burst, '12', '59001270', { from: 900 })).toEqual({ code: '59001270', before: '12' });
});

test('a code keeps its first digit when that replaces the same selected digit', () => {
  const burst = new KeyBurst();
  burst.selectAll();
  expect(type(burst, '5', '9001270')).toEqual({ code: '59001270', before: '5' });
});

test('a person typing a search or a quantity is no scan', () => {
  expect(type(new KeyBurst(), '', 'cola zero', { msPerKey: 150 })).toBeNull();
  expect(type(new KeyBurst(), '', '1200')).toBeNull();
});

test.each([
  ['a quantity', true, { code: '59001270', before: '' }],
  ['a search', false, null],
])('eight digits that reach %s slowly are a scan: %s', (_, isQuantity, scan) => {
  const [burst, code] = [new KeyBurst(), '59001270'];
  for (let at = 0; at < code.length; at++)
    burst.change(code.slice(0, at), code.slice(0, at + 1), at * 200);
  expect(burst.enter(1600, isQuantity)).toEqual(scan);
});
