import {
  monitoringSchema,
  OFFICE,
  Refusal,
  rewordedQuestions,
  SELLERS,
  withRetired,
  type Monitoring,
} from '@shelfround/domain';
import type { RecordType } from '../sync/record-type.ts';
import { COMPANY } from '../sync/scopes.ts';
import { AnswerEntity } from './answer.entity.ts';
import { MonitoringEntity } from './monitoring.entity.ts';

export const monitoringSync: RecordType<Monitoring> = {
  name: 'monitoring',
  entity: MonitoringEntity,
  schema: monitoringSchema,
  scopes: [COMPANY],
  pulledBy: SELLERS,
  writes: {
    roles: { create: OFFICE, update: OFFICE, delete: OFFICE },
    async apply(monitoring, op) {
      const before = op.stored?.questions ?? [];
      for (const { id: questionId, label } of rewordedQuestions(before, monitoring.questions)) {
        if (await (await op.database()).existsBy(AnswerEntity, { questionId, superseded: false })) {
          const message = `"${label}" has answers. Retire it and add a new question.`;
          throw new Refusal('question_answered', message, 409);
        }
      }
      monitoring.questions = withRetired(before, monitoring.questions);
      monitoring.questions.forEach(({ id }) => op.provides(`question ${id}`));
    },
  },
};
