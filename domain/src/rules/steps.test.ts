import { expect, test } from 'vitest';
import { chooseSteps } from './steps.ts';

const offers = [
  { type: 'order' },
  { type: 'return' },
  { type: 'task', always: true },
  { type: 'monitoring', monitoringId: 'prices' },
  { type: 'monitoring', monitoringId: 'summer', always: true },
];
const chosenBy = (template) =>
  chooseSteps(template, offers).map(
    (step) => `${step.monitoringId ?? step.type}${step.mandatory ? '!' : ''}`,
  );

test('with no template, every step that applies is optional', () => {
  expect(chosenBy(undefined)).toEqual(['prices', 'summer', 'order', 'return', 'task']);
});

test('a template orders its steps, drops those with nothing to do, and is joined by campaigns and tasks', () => {
  const template = [
    { type: 'order', mandatory: true },
    { type: 'planogram', mandatory: true },
    { type: 'monitoring', monitoringId: 'prices', mandatory: true },
  ];
  expect(chosenBy(template)).toEqual(['order!', 'prices!', 'summer', 'task']);
});

test('a step that a template lists twice comes once, mandatory if either says so', () => {
  const template = [
    { type: 'monitoring', monitoringId: 'summer', mandatory: true },
    { type: 'monitoring', mandatory: false },
  ];
  expect(chosenBy(template)).toEqual(['summer!', 'prices', 'task']);
});
