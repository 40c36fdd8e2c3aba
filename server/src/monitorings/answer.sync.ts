import {
  answerSchema,
  OFFICE,
  parseOrRefuse,
  storedValue,
  type Answer,
  type Fields,
  type Question,
} from '@shelfround/domain';
import { CUSTOMER_SCOPE } from '../customers/customer-access.ts';
import { Waiting } from '../sync/push/waiting.ts';
import type { OpContext, RecordType } from '../sync/record-type.ts';
import { userScope } from '../sync/scopes.ts';
import { VISIT_WORK } from '../visits/visit-work.ts';
import { AnswerEntity } from './answer.entity.ts';
import { MonitoringEntity } from './monitoring.entity.ts';

const withQuestionId = answerSchema.pick({ questionId: true });

/** An answer need only name its question. Its monitoring settles a question id that two of them use. */
async function locate(
  op: OpContext,
  answer: Fields,
): Promise<{ monitoringId: string; question: Question }> {
  const { questionId } = parseOrRefuse(withQuestionId, answer);
  const found = (await op.all(MonitoringEntity)).flatMap(({ id: monitoringId, questions }) =>
    questions.filter(({ id }) => id === questionId).map((question) => ({ monitoringId, question })),
  );
  const match = found.find(({ monitoringId }) => monitoringId === answer.monitoringId) ?? found[0];
  if (match) return match;
  throw new Waiting(
    `question ${questionId}`,
    'missing_record',
    'The question is not on the server.',
  );
}

export const answerSync: RecordType<Answer> = {
  name: 'answer',
  entity: AnswerEntity,
  schema: answerSchema,
  scopes: [CUSTOMER_SCOPE, userScope()],
  pulledBy: ['rep'],
  askedBy: OFFICE,
  outdatedWhen: 'r.superseded',
  writes: {
    ...VISIT_WORK,
    editable: ['value', 'photoIds', 'source'],
    async serverFields(op) {
      if (op.stored) return {};
      const fields = await VISIT_WORK.serverFields(op);
      return { ...fields, monitoringId: (await locate(op, op.payload)).monitoringId };
    },
    async apply(answer, op) {
      answer.value = storedValue((await locate(op, answer)).question, answer);
    },
  },
};
