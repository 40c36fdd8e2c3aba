import { expect, test } from 'vitest';
import { createScanGate } from './scanGate';

test('thirty frames of one code, one of them empty, are one scan, and a later one is another', () => {
  const isScan = createScanGate();
  const frames = Array.from({ length: 30 }, (_, at) => (at === 7 ? undefined : '59001270'));
  expect(frames.filter((code, at) => isScan(code, at * 200))).toEqual(['59001270']);
  expect(isScan('59001270', 9000)).toBe(true);
});

test('two codes in view together count once each', () => {
  const isScan = createScanGate();
  expect(['a', 'b', 'a', 'b'].filter((code, at) => isScan(code, at * 50))).toEqual(['a', 'b']);
});
