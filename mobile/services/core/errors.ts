import { Refusal } from '@shelfround/domain';
import { i18n, t } from '@/locales';
import { Unreachable } from './http';

/** A rule words its own refusal. A language replaces those words under `refusals.<code>`. */
export function describeRefusal({
  code,
  message,
}: {
  code: string | null;
  message: string | null;
}): string {
  return (
    (i18n.getResource(i18n.language, 'translation', `refusals.${code}`) as string | undefined) ??
    message ??
    ''
  );
}

export function describeError(error: unknown): string {
  if (error instanceof Refusal) return describeRefusal(error);
  if (error instanceof Unreachable) return t(`errors.${error.reason}`);
  return t('errors.unexpected', { detail: error instanceof Error ? error.message : String(error) });
}
