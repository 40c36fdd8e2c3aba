import {
  isAnswered,
  MAX_ANSWER_PHOTOS,
  Refusal,
  topicKey,
  type ActivityStep,
  type Answer,
  type AnswerTopic,
} from '@shelfround/domain';
import { and, eq, isNotNull, isNull, or, type SQL } from 'drizzle-orm';
import { t } from '@/locales';
import type { FileContent } from '../core/media/heldFiles';
import { createRecords, findRecord, updateRecord } from '../core/outbox/records';
import { currentPlace } from '../core/position';
import { isIn } from '../core/queries';
import type { Store } from '../core/store';
import { readRows } from '../core/syncedTable';
import { answers, answerType } from '../tables/monitorings';
import { attachFile, removeAttachment } from './attachments';
import { workLabel } from './customers';
import { workId, workOwner } from './visitWork';

export type AnswerContent = Pick<Answer, 'value' | 'photoIds' | 'source'>;
export type LastAnswer = Pick<Answer, 'value' | 'photoIds' | 'createdAt'>;
/** By `topicKey`. */
export type LastAnswers = Record<string, LastAnswer | undefined>;

type DatedAnswer = AnswerTopic &
  LastAnswer &
  Pick<Answer, 'visitId' | 'previousValue' | 'previousAt'>;

const { questionId, productId, category, value, photoIds, source } = answers;

/** Oldest first. */
export function listVisitAnswers(
  { db }: Store,
  visitId: string,
): Promise<(AnswerTopic & AnswerContent)[]> {
  return db
    .select({ questionId, productId, category, value, photoIds, source })
    .from(answers)
    .where(eq(answers.visitId, visitId))
    .orderBy(answers.updatedAt);
}

/** For each topic, the latest answer from outside this visit. */
export function answersBefore(visitId: string, all: readonly DatedAnswer[]): LastAnswers {
  const latest: LastAnswers = {};
  for (const answer of all) {
    const last: LastAnswer =
      answer.visitId !== visitId && isAnswered(answer)
        ? answer
        : { value: answer.previousValue ?? '', photoIds: [], createdAt: answer.previousAt ?? '' };
    const key = topicKey(answer);
    if (isAnswered(last) && last.createdAt > (latest[key]?.createdAt ?? '')) latest[key] = last;
  }
  return latest;
}

async function readLast(
  { db }: Store,
  step: ActivityStep,
  which: SQL | undefined,
): Promise<LastAnswers> {
  const { visitId, createdAt, previousValue, previousAt } = answers;
  const held = await db
    .select({
      questionId,
      productId,
      category,
      value,
      photoIds,
      visitId,
      createdAt,
      previousValue,
      previousAt,
    })
    .from(answers)
    .where(and(eq(answers.customerId, step.customerId), which));
  return answersBefore(step.visitId, held);
}

export function getLastAnswers(
  store: Store,
  step: ActivityStep,
  userId: string,
): Promise<LastAnswers> {
  return readLast(store, step, eq(answers.userId, userId));
}

/** The lengths of shelf as last measured by anyone, category totals included. */
export function getLastLengths(
  store: Store,
  step: ActivityStep,
  questionIds: string[],
): Promise<LastAnswers> {
  return readLast(store, step, or(isIn(questionId, questionIds), isNotNull(category)));
}

function findAnswer(
  store: Store,
  step: ActivityStep,
  topic: AnswerTopic,
): Promise<Answer | undefined> {
  return findRecord(store, answerType, workId(step, topicKey(topic)));
}

type Given = { topic: AnswerTopic; content: Partial<AnswerContent> };

async function createAnswers(
  tx: Store,
  step: ActivityStep,
  given: (Given & { id: string })[],
  label: string,
): Promise<void> {
  const { visitId, customerId } = step;
  const { userId } = tx;
  const last = await readLast(
    tx,
    step,
    and(
      eq(answers.userId, userId),
      isIn(
        questionId,
        given.map(({ topic }) => topic.questionId),
      ),
      or(
        isNull(productId),
        isIn(
          productId,
          given.map(({ topic }) => topic.productId ?? ''),
        ),
      ),
    ),
  );
  const origin = {
    ...currentPlace(),
    visitId,
    customerId,
    userId,
    monitoringId: step.monitoringId ?? '',
    createdAt: tx.clock.now(),
  };
  await createRecords(
    tx,
    answerType,
    given.map(({ id, topic, content }) => {
      const { value: previousValue, createdAt: previousAt } = last[topicKey(topic)] ?? {};
      return { label, fields: { id, ...origin, ...topic, ...content, previousValue, previousAt } };
    }),
  );
}

export function saveAnswers(store: Store, step: ActivityStep, given: Given[]): Promise<void> {
  return store.transaction(async (tx) => {
    const label = await workLabel(tx, step.customerId, step.title);
    const all = given.map((one) => ({ ...one, id: workId(step, topicKey(one.topic)) }));
    const stored = await readRows(
      tx.db,
      answerType,
      all.map(({ id }) => id),
    );
    const storedIds = new Set(stored.map(({ id }) => id));
    for (const { id, content } of all.filter((one) => storedIds.has(one.id)))
      await updateRecord(tx, answerType, id, content, { label });
    const fresh = all.filter(({ id }) => !storedIds.has(id));
    if (fresh.length > 0) await createAnswers(tx, step, fresh, label);
  });
}

/** Gives the answer's photos as they then are. */
export function addAnswerPhoto(
  store: Store,
  step: ActivityStep,
  topic: AnswerTopic,
  photo: FileContent,
): Promise<string[]> {
  return store.transaction(async (tx) => {
    const id = tx.newId();
    const before = (await findAnswer(tx, step, topic))?.photoIds ?? [];
    if (before.length >= MAX_ANSWER_PHOTOS)
      throw new Refusal(
        'too_many_photos',
        t('monitorings.photoLimit', { count: MAX_ANSWER_PHOTOS }),
      );
    const after = [...before, id];
    await saveAnswers(tx, step, [{ topic, content: { photoIds: after } }]);
    await attachFile(tx, workOwner(step, answerType, topicKey(topic)), { ...photo, id });
    return after;
  });
}

export function removeAnswerPhoto(
  store: Store,
  step: ActivityStep,
  topic: AnswerTopic,
  id: string,
): Promise<string[]> {
  return store.transaction(async (tx) => {
    const before = (await findAnswer(tx, step, topic))?.photoIds ?? [];
    await removeAttachment(tx, id, step.title);
    const after = before.filter((other) => other !== id);
    await saveAnswers(tx, step, [{ topic, content: { photoIds: after } }]);
    return after;
  });
}
