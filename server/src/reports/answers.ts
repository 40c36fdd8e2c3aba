import type { AnswerSummary, Monitoring, ReportedAnswer } from '@shelfround/domain';
import { MonitoringEntity } from '../monitorings/monitoring.entity.ts';
import { ifAsked, named, PAGE, whereAsked } from './fragments.ts';
import type { Report } from './report.ts';

type AnswerRow = Omit<ReportedAnswer, 'label' | 'type' | 'monitoringName'> & {
  monitoringId: string;
  questionId: string;
};

const IS_ANSWERED = `(a.value <> '' OR a."photoIds" <> '{}')`;

/** A category's whole length is no answer to the question that it was measured for. */
const ASKED_FOR = `${whereAsked('a', 'a."createdAt"')} AND ${IS_ANSWERED} AND a.category IS NULL
  AND ${ifAsked('a."monitoringId"', ':monitoringId')} AND ${ifAsked('a."questionId"', ':questionId', 'text')}
  AND ${ifAsked('a."productId"', ':productId')}`;

function loadMonitorings({ database }: Report): Promise<Monitoring[]> {
  return database.manager.find(MonitoringEntity);
}

async function readAnswers(
  report: Report,
  selection: string,
  more?: object,
): Promise<ReportedAnswer[]> {
  const answers = await report.rows<AnswerRow>(
    named(`SELECT a.id, a."createdAt" AS at, a."customerId", a."userId", a."visitId", a."monitoringId",
        a."questionId", a.value, a."photoIds", a.category, a.source, a.lat, a.lng,
        (SELECT name FROM product WHERE id = a."productId") AS "productName"
      FROM answer a ${selection}`),
    more,
  );
  const monitorings = await loadMonitorings(report);
  return answers.flatMap((answer) => {
    const monitoring = monitorings.find(({ id }) => id === answer.monitoringId);
    const question = monitoring?.questions.find(({ id }) => id === answer.questionId);
    return monitoring && question
      ? [{ ...answer, monitoringName: monitoring.name, label: question.label, type: question.type }]
      : [];
  });
}

export function listAnswers(report: Report): Promise<ReportedAnswer[]> {
  return readAnswers(
    report,
    `${ASKED_FOR} AND ${ifAsked('a.value', ':value', 'text')} ORDER BY at DESC, a.id ${PAGE}`,
  );
}

export function answersOfVisit(report: Report, visitId: string): Promise<ReportedAnswer[]> {
  return readAnswers(report, `WHERE a."visitId" = :visitId AND ${IS_ANSWERED}`, { visitId });
}

export async function summariseAnswers(report: Report): Promise<AnswerSummary> {
  const { monitoringId, questionId } = report.filter;
  const type = (await loadMonitorings(report))
    .find(({ id }) => id === monitoringId)
    ?.questions.find(({ id }) => id === questionId)?.type;
  const values = await report.rows<AnswerSummary['values'][number]>(
    `SELECT a.value, count(*) FROM answer a ${ASKED_FOR} GROUP BY 1 ORDER BY 2 DESC, 1`,
  );
  const count = values.reduce((sum, one) => sum + one.count, 0);
  const isMeasured = count > 0 && (type === 'number' || type === 'share_of_shelf');
  return {
    count,
    average: isMeasured
      ? values.reduce((sum, one) => sum + Number(one.value) * one.count, 0) / count
      : null,
    values: type === 'bool' || type === 'choice' ? values : [],
  };
}
