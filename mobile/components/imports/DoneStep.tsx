import { useNavigation } from '@react-navigation/native';
import type { ImportResult } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenFile } from '@/hooks/imports/useImport';
import { Button } from '../buttons/Button';
import { Screen } from '../layout/Screen';
import { Row } from '../layout/Stack';
import { Banner } from '../ui/Banner';
import { FileCard } from './FileCard';
import { RowErrors } from './RowErrors';
import { Tally } from './Tally';

type Props = { job: OpenFile; result: ImportResult; onRestart(): void };

export function DoneStep({ job, result, onRestart }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen
      title={t('imports.doneTitle')}
      footer={
        <Row>
          <Button kind="neutral" label={t('imports.another')} onPress={onRestart} flex={1} />
          <Button label={t('common.done')} onPress={() => navigation.goBack()} flex={1} />
        </Row>
      }
    >
      <FileCard job={job} />
      <Tally result={result} />
      <Banner
        tone="success"
        message={t('imports.saved', { count: result.created + result.updated })}
      />
      <RowErrors job={job} errors={result.errors} />
    </Screen>
  );
}
