import { shareOfShelf, type Question } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { LastAnswer } from '@/services/entities/answers';
import type { Cell } from '@/services/entities/questionnaire';
import { formatAnswer } from '@/utils/answers';
import { formatDate, formatNumber } from '@/utils/format';
import { PhotoRow } from '../media/PhotoRow';
import { Text } from '../ui/Text';
import { useAnswering } from './answering';

export function ShareNote({ cell: { key, totalKey = '' } }: { cell: Cell }): ReactNode {
  const { t } = useTranslation();
  const { sheet } = useAnswering();
  const percent = useStore(sheet.entries, () =>
    sheet.entryOf(key).value ? shareOfShelf(sheet.lengthOf(key), sheet.lengthOf(totalKey)) : null,
  );
  if (percent === null) return null;
  return (
    <Text variant="label" color={percent > 100 ? 'danger' : 'accent'}>
      {t('monitorings.share', { percent: formatNumber(percent) })}
    </Text>
  );
}

type LastProps = { type: Question['type']; answer: LastAnswer };

export function LastAnswerNote({ type, answer }: LastProps): ReactNode {
  const { t } = useTranslation();
  const words = { value: formatAnswer(type, answer.value), when: formatDate(answer.createdAt) };
  return (
    <>
      <Text variant="small" color="info">
        {t(type === 'photo' ? 'monitorings.lastPhotos' : 'monitorings.last', words)}
      </Text>
      {answer.photoIds.length > 0 && <PhotoRow ids={answer.photoIds} />}
    </>
  );
}
