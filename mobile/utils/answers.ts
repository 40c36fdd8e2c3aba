import type { Question } from '@shelfround/domain';
import { t } from '@/locales';

export function formatAnswer(type: Question['type'], value: string): string {
  if (!value) return '';
  if (type === 'bool') return t(value === 'true' ? 'monitorings.yes' : 'monitorings.no');
  return type === 'share_of_shelf' ? t('monitorings.length', { value }) : value;
}
