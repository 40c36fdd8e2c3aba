import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Importer } from '@/hooks/imports/useImport';
import { describeError } from '@/services/core/errors';
import { Button } from '../buttons/Button';
import type { Action } from '../buttons/Touchable';
import { Row } from '../layout/Stack';
import { Banner } from '../ui/Banner';

type Props = { importer: Importer; next: Action & { disabled?: boolean }; onBack(): void };

export function StepButtons({ importer: { error, isBusy }, next, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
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
