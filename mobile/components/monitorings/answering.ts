import { requiredContext } from '@/context/required';
import type { LastAnswers } from '@/services/entities/answers';
import type { AnswerSheet } from '@/services/entities/AnswerSheet';
import type { Cell } from '@/services/entities/questionnaire';

/** What every cell of an open monitoring shares. It does not change when an answer does. */
export type Answering = {
  sheet: AnswerSheet;
  lastAnswers: LastAnswers | undefined;
  openCamera(cell: Cell): void;
};

export const [AnsweringContext, useAnswering] = requiredContext<Answering>('monitoring');
