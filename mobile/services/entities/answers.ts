import {
  isAnswered,
  MAX_ANSWER_PHOTOS,
  Refusal,
  topicKey,
  type ActivityStep,
  type Answer,
  type AnswerTopic,
} from '@shelfround/domain';
import { and, eq, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { t } from '@/locales';
import type { FileContent } from '../core/media/heldFiles';
import { findRecord } from '../core/outbox/records';
import { currentPlace } from '../core/position';
import { isIn } from '../core/queries';
import type { Store } from '../core/store';
import { answers, answerType } from '../tables/monitorings';
import { attachFile, removeAttachment } from './attachments';
import { saveWork, workId, workOwner } from './visitWork';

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

/** What only the first save of an answer sets. */
async function originOf(
  tx: Store,
  step: ActivityStep,
  topic: AnswerTopic,
): Promise<Partial<Answer>> {
  const own = and(
    eq(answers.userId, tx.userId),
    eq(questionId, topic.questionId),
    sql`${productId} is ${topic.productId}`,
  );
  const previous = (await readLast(tx, step, own))[topicKey(topic)];
  return { ...currentPlace(), previousValue: previous?.value, previousAt: previous?.createdAt };
}

export function saveAnswer(
  store: Store,
  step: ActivityStep,
  topic: AnswerTopic,
  content: Partial<AnswerContent>,
): Promise<Answer> {
  return store.transaction(async (tx) => {
    const base = (await findAnswer(tx, step, topic)) ?? {
      ...(await originOf(tx, step, topic)),
      ...topic,
      monitoringId: step.monitoringId ?? '',
    };
    return saveWork(tx, answerType, { step, subject: topicKey(topic) }, { ...base, ...content });
  });
}

export function addAnswerPhoto(
  store: Store,
  step: ActivityStep,
  topic: AnswerTopic,
  photo: FileContent,
): Promise<Answer> {
  return store.transaction(async (tx) => {
    const id = tx.newId();
    const before = (await findAnswer(tx, step, topic))?.photoIds ?? [];
    if (before.length >= MAX_ANSWER_PHOTOS)
      throw new Refusal(
        'too_many_photos',
        t('monitorings.photoLimit', { count: MAX_ANSWER_PHOTOS }),
      );
    const answer = await saveAnswer(tx, step, topic, { photoIds: [...before, id] });
    await attachFile(tx, workOwner(step, answerType, topicKey(topic)), { ...photo, id });
    return answer;
  });
}

export function removeAnswerPhoto(
  store: Store,
  step: ActivityStep,
  topic: AnswerTopic,
  id: string,
): Promise<Answer> {
  return store.transaction(async (tx) => {
    const before = (await findAnswer(tx, step, topic))?.photoIds ?? [];
    await removeAttachment(tx, id, step.title);
    return saveAnswer(tx, step, topic, { photoIds: before.filter((other) => other !== id) });
  });
}
