import type * as z from 'zod';
import { t } from '.';

/** Words a schema's complaint about one field. A rule that has its own message keeps it. */
export const fieldError: z.core.$ZodErrorMap = (issue) => {
  const { input } = issue;
  if (input === undefined || input === null || input === '') return t('validation.required');
  if (Number.isNaN(input)) return t('validation.number');
  if (issue.code === 'invalid_type' && issue.expected === 'int') return t('validation.wholeNumber');
  if (issue.code !== 'too_small' && issue.code !== 'too_big') return t('validation.invalid');

  const kind = issue.origin === 'string' ? 'text' : issue.origin === 'array' ? 'list' : 'number';
  const limit = Number(issue.code === 'too_small' ? issue.minimum : issue.maximum);
  return t(`validation.${issue.code}.${issue.inclusive === false ? 'exclusive' : kind}`, { limit });
};
