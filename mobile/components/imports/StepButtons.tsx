import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Importer } from '@/hooks/imports/useImport';
import { describeError } from '@/services/core/errors';
import { Button } from '../buttons/Button';
import type { Action } from '../buttons/Touchable';
import { Row } from '../layout/Stack';
import { Banner } from '../ui/Banner';
import { RowProgress } from './RowProgress';

/** A file this short is done before a bar could be read. */
const QUICK_ROWS = 2000;

type Props = { importer: Importer; next: Action & { disabled?: boolean }; onBack(): void };

export function StepButtons({ importer: { step, error, isBusy }, next, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const rowCount = step.name === 'choose' ? 0 : step.job.outline.rowCount;
  return (
    <>
      {isBusy && rowCount > QUICK_ROWS && <RowProgress total={rowCount} />}
      {error ? <Banner tone="danger" message={describeError(error)} /> : null}
      <Row>
        <Button
          kind="neutral"
          label={t('imports.back')}
          onPress={onBack}
          disabled={isBusy}
          flex={1}
        />
        <Button {...next} flex={2} />
      </Row>
    </>
  );
}
